import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { reminderDays } from './contractForm';
import { useReminderDescriber } from './useReminderDescriber';

export function ReminderDaysField() {
  const { t } = useTranslation();
  const describeReminder = useReminderDescriber();
  const [end, text] = useWatch({ name: ['end', 'reminderDays'] });
  const { success, data: dayCount } = reminderDays.safeParse(text);

  return (
    <TextField
      name="reminderDays"
      label={t('contracts:form.reminder')}
      inputMode="numeric"
      selectTextOnFocus
      hint={success && describeReminder({ end, reminderDays: dayCount })}
      trailing={
        <Text weight="semibold" color="textMuted" className="pr-3.5">
          {t('contracts:form.reminderUnit', { count: dayCount ?? 0 })}
        </Text>
      }
    />
  );
}
