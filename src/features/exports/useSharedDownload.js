import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, NetworkError } from '../../api/errors';
import { getErrorMessageKey } from '../../components/errorMessages';
import { showToast } from '../../components/ToastHost';
import { useRuntime } from '../../sync/RuntimeContext';
import { shareExport } from './shareExport';

function getFailureKey(error) {
  if (error instanceof NetworkError) return 'exports:errors.offline';
  return error instanceof ApiError ? getErrorMessageKey(error) : 'exports:errors.storage';
}

/**
 * `shareDownload(request)` takes the request of `shareExport`, resolves to whether the share sheet
 * opened, and explains a failure in a toast. `progress` is a fraction, or null while it is unknown.
 */
export function useSharedDownload() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isPending, setIsPending] = useState(false);
  const [progress, setProgress] = useState(null);
  // State alone would let two taps within one render through.
  const isPendingRef = useRef(false);

  async function shareDownload(request) {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      const { unsentCount } = await shareExport(runtime, { ...request, onProgress: setProgress });
      if (unsentCount > 0) showToast(t('exports:unsent', { count: unsentCount }));
      return true;
    } catch (error) {
      showToast(t(getFailureKey(error)));
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
      setProgress(null);
    }
  }

  return { shareDownload, isPending, progress };
}
