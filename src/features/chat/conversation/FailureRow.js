import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { useDialogs } from '../../../components/DialogProvider';
import { getErrorMessageKey } from '../../../components/errorMessages';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/ToastHost';
import { Touchable } from '../../../components/Touchable';
import { usePendingAction } from '../../../components/usePendingAction';
import { useRuntime } from '../../../sync/RuntimeContext';
import { describeSendFailure, getErrorCode } from '../errorCodes';

/** Says why a message was not sent, or its file not received, and offers Retry. */
export function FailureRow({ message }) {
  const { t } = useTranslation();
  const { chat } = useRuntime();
  const { confirm } = useDialogs();
  const isDownload = message.mediaState === 'failed';

  const confirmResend = () =>
    confirm({
      title: t('chat:message.resendTitle'),
      message: t('chat:message.resendMessage'),
      confirmLabel: t('chat:message.resend'),
    });

  const [retry, isRetrying] = usePendingAction(async () => {
    if (message.errorCode === 'unknown_outcome' && !(await confirmResend())) return;
    try {
      await chat.retryMessage(message);
    } catch (error) {
      const sendFailure = describeSendFailure(getErrorCode(error), t);
      showToast(isDownload ? t(getErrorMessageKey(error)) : sendFailure);
    }
  });

  return (
    <View className="flex-row items-center gap-2 px-1">
      <Text variant="badge" weight="semibold" color="danger" role="alert" className="shrink">
        {isDownload ? t('chat:message.downloadFailed') : describeSendFailure(message.errorCode, t)}
      </Text>
      <Touchable
        aria-label={t('common:actions.retry')}
        disabled={isRetrying}
        onPress={retry}
        className="min-h-11 justify-center"
      >
        <Badge tone="danger" icon={RotateCw} label={t('common:actions.retry')} />
      </Touchable>
    </View>
  );
}
