import { useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { ProblemState } from './FileStates';
import { ViewerHeader } from './ViewerHeader';

export function LegacyOfficeViewer({ attachment, file, onRetry }) {
  const { SystemDocumentView } = useServices().viewer;
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <>
      <ViewerHeader attachment={attachment} />
      {hasFailed ? (
        <ProblemState attachment={attachment} reason="interrupted" onRetry={onRetry} />
      ) : (
        <SystemDocumentView uri={file.uri} onError={() => setHasFailed(true)} />
      )}
    </>
  );
}
