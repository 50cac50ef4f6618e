import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipOptions } from '../../../components/Chip';
import { DateTimePill } from '../../../components/DateTimePill';
import { ControlRow } from '../../../components/form/DateField';
import { FieldError } from '../../../components/form/FieldError';
import { FieldLabel } from '../../../components/form/FieldLabel';
import { IconButton } from '../../../components/IconButton';
import { getMonth, getMonthRange } from '../../../lib/dates';
import { countRepeats } from '../schedules';
import { useEventFormatters } from '../useEventFormatters';
import { getShownRule } from './eventFormValues';
import { FieldHint } from './FieldHint';
import { useEventValues } from './useEventValues';
import { WeekdayToggles } from './WeekdayToggles';

function UntilRow({ repeatUntil, startDate, onChange }) {
  const { t } = useTranslation();
  const label = t('agenda:fields.until');

  return (
    <ControlRow label={label}>
      <DateTimePill
        label={label}
        value={repeatUntil}
        initialValue={getMonthRange(getMonth(startDate)).lastDate}
        placeholder={t('agenda:fields.noEnd')}
        onChange={onChange}
      />
      {Boolean(repeatUntil) && (
        <IconButton
          icon={X}
          tone="plain"
          label={t('common:actions.clearField', { label })}
          onPress={() => onChange(null)}
        />
      )}
    </ControlRow>
  );
}

/** With `showsCount`, the sentence also counts the repeats, which only a new series can know. */
export function RepeatFields({ initialValues, showsCount }) {
  const { t } = useTranslation();
  const { formatRepeat } = useEventFormatters();
  const { values, errors, change } = useEventValues();
  const rule = getShownRule(values, initialValues);
  const changeRule = (changes) => change({ rule: { ...rule, ...changes } });
  const options = [
    { value: false, label: t('agenda:fields.never') },
    { value: true, label: t('agenda:fields.weekly') },
  ];

  function describeRule() {
    const repeat = formatRepeat(rule);
    if (!showsCount || !rule.repeatUntil) return `${repeat}.`;
    return t('agenda:repeat.count', {
      repeat,
      count: countRepeats({ ...rule, startDate: values.startDate }),
    });
  }

  return (
    <View>
      <FieldLabel>{t('agenda:fields.repeat')}</FieldLabel>
      <View className="rounded-card bg-surface">
        <View className="flex-row flex-wrap gap-x-2 px-3 py-2">
          <ChipOptions
            tone="neutral"
            options={options}
            value={rule.isWeekly}
            onChange={(isWeekly) => changeRule({ isWeekly })}
          />
        </View>
        {rule.isWeekly && (
          <>
            <WeekdayToggles
              weekdays={rule.repeatWeekdays}
              onChange={(repeatWeekdays) => changeRule({ repeatWeekdays })}
            />
            <UntilRow
              repeatUntil={rule.repeatUntil}
              startDate={values.startDate}
              onChange={(repeatUntil) => changeRule({ repeatUntil })}
            />
          </>
        )}
      </View>
      <FieldError error={errors.rule} />
      {rule.isWeekly && rule.repeatWeekdays.length > 0 && !errors.rule && (
        <FieldHint>{describeRule()}</FieldHint>
      )}
    </View>
  );
}
