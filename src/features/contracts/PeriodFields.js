import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { ChipOptions } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { FieldLabel } from '../../components/form/FieldLabel';
import { countWholeMonths, getPeriodEnd } from './contractPeriods';

const MONTH_COUNTS = [3, 6, 12];

/** Edits `start` and `end`. In a new contract the end follows the start, until it is picked. */
export function PeriodFields({ isNew }) {
  const { t } = useTranslation();
  const { setValue, trigger } = useFormContext();
  const [start, end] = useWatch({ name: ['start', 'end'] });
  const [keepsLength, setKeepsLength] = useState(isNew);
  const monthCount = countWholeMonths({ start, end });

  const lengthOptions = MONTH_COUNTS.map((count) => ({
    value: count,
    label: count === 12 ? t('contracts:form.oneYear') : t('contracts:form.months', { count }),
  }));

  function setPeriod(period) {
    Object.entries(period).forEach(([name, date]) => setValue(name, date, { shouldDirty: true }));
    trigger(['start', 'end']);
  }

  function changeStart(newStart) {
    const movesEnd = keepsLength && monthCount;
    setPeriod({ start: newStart, end: movesEnd ? getPeriodEnd(newStart, monthCount) : end });
  }

  function changeEnd(newEnd) {
    setKeepsLength(false);
    setPeriod({ end: newEnd });
  }

  function changeLength(newMonthCount) {
    setKeepsLength(true);
    setPeriod({ end: getPeriodEnd(start, newMonthCount) });
  }

  return (
    <View>
      <FieldLabel>{t('contracts:form.period')}</FieldLabel>
      <RowGroup>
        <DateField name="start" label={t('contracts:fields.start')} onChange={changeStart} />
        <DateField name="end" label={t('contracts:fields.end')} onChange={changeEnd} />
        <View className="flex-row flex-wrap gap-x-1.5 px-3 py-2">
          <ChipOptions
            tone="neutral"
            options={lengthOptions}
            value={monthCount}
            onChange={changeLength}
          />
        </View>
      </RowGroup>
    </View>
  );
}
