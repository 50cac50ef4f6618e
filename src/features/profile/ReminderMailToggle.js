import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../settings/hooks';
import { MORNING_TIME } from '../reminders/dueReminders';
import { NotificationToggle } from '../reminders/NotificationSettings';
import { useIsMailMissing } from '../team/useIsMailMissing';

export function ReminderMailToggle() {
  const { t } = useTranslation();
  const time = useFormatters().formatClockTime(MORNING_TIME);
  const isMailMissing = useIsMailMissing();

  if (isMailMissing) {
    return (
      <ListRow
        leading={<IconCircle icon={MailX} tone="neutral" />}
        title={t('profile:reminderMail.title')}
        subtitle={t('profile:reminderMail.mailMissing')}
        lineCount={3}
      />
    );
  }
  return (
    <NotificationToggle
      name="notifyByEmail"
      icon={Mail}
      label={t('profile:reminderMail.title')}
      description={t('profile:reminderMail.hint', { time })}
    />
  );
}
