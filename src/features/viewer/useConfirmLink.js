import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/DialogProvider';
import { showToast } from '../../components/ToastHost';
import { useOpenUrl } from '../../components/useOpenUrl';
import { describeLink } from './describeLink';

const MAX_SHOWN_LENGTH = 160;

/** Returns `confirmLink(url)`, which shows where a link leads and opens it if the user agrees. */
export function useConfirmLink() {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const openUrl = useOpenUrl();

  return async function confirmLink(url) {
    const destination = describeLink(url);
    if (!destination) return showToast(t('viewer:link.blocked'));

    const isConfirmed = await confirm({
      title: t('viewer:link.title', { destination }),
      message: t('viewer:link.message', {
        url: url.length > MAX_SHOWN_LENGTH ? `${url.slice(0, MAX_SHOWN_LENGTH)}…` : url,
      }),
      confirmLabel: t('viewer:link.confirm'),
    });
    if (isConfirmed) await openUrl(url);
  };
}
