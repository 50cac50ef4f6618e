import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useColors } from '../../theme/useTheme';
import { ProblemState } from './FileStates';
import { FindBar } from './FindBar';
import { PageControls } from './PageControls';
import { PasswordForm } from './PasswordForm';
import { EmptySheet, SheetControls } from './SheetControls';
import { useDocumentPage } from './useDocumentPage';
import { ViewerHeader } from './ViewerHeader';

function OpeningIndicator() {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View
      accessible
      aria-label={t('common:loading')}
      className="absolute inset-0 items-center justify-center bg-surface-muted"
    >
      <ActivityIndicator size="large" color={colors.accentText} />
    </View>
  );
}

/** A PDF, Office, CSV or text file. The page draws the content; every control is native. */
export function DocumentViewer({ attachment, format, file, onRetry }) {
  const { DocumentView } = useServices().viewer;
  const colors = useColors();
  const [isFinding, setIsFinding] = useState(false);
  const { state, send, submitPassword, viewProps } = useDocumentPage(format);
  const { status, sheet } = state;
  const isOpen = status === 'open';

  if (status === 'failed') {
    return (
      <>
        <ViewerHeader attachment={attachment} />
        <ProblemState attachment={attachment} reason={state.failureReason} onRetry={onRetry} />
      </>
    );
  }

  return (
    <>
      {isFinding ? (
        <FindBar
          matches={state.matches}
          sheetIndex={sheet?.index}
          send={send}
          onClose={() => setIsFinding(false)}
        />
      ) : (
        <ViewerHeader attachment={attachment} onFind={isOpen && (() => setIsFinding(true))} />
      )}
      <View className="flex-1 bg-surface-muted">
        <DocumentView uri={file.uri} backgroundColor={colors.surfaceMuted} {...viewProps} />
        {status === 'opening' && <OpeningIndicator />}
        {(status === 'locked' || status === 'unlocking') && (
          <PasswordForm
            isWrong={state.isPasswordWrong}
            isChecking={status === 'unlocking'}
            onSubmit={submitPassword}
          />
        )}
        {isOpen && !sheet && <PageControls format={format} state={state} send={send} />}
        {sheet?.rowCount === 0 && <EmptySheet />}
      </View>
      {isOpen && sheet && <SheetControls state={state} send={send} />}
    </>
  );
}
