import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../../components/Card';
import { DateTimePill } from '../../../components/DateTimePill';
import { ControlRow } from '../../../components/form/DateField';
import { FieldLabel } from '../../../components/form/FieldLabel';
import { SwitchRow } from '../../../components/SwitchRow';
import { addDays, countDaysBetween } from '../../../lib/dates';
import { useLocaleSettings } from '../../../settings/hooks';
import { formatTimeZone } from '../eventFormatters';
import { moveStart, switchAllDay } from './eventFormValues';
import { FieldHint } from './FieldHint';
import { useEventValues } from './useEventValues';

export function TimeFields() {
  const { t } = useTranslation();
  const { timeZone } = useLocaleSettings();
  const { values, errors, change } = useEventValues();
  const { allDay, startDate } = values;

  return (
    <View>
      <FieldLabel>{t('agenda:fields.when')}</FieldLabel>
      <RowGroup>
        <SwitchRow
          label={t('common:dates.allDay')}
          value={allDay}
          onChange={(isOn) => change(switchAllDay(values, isOn))}
        />
        <ControlRow label={t('agenda:fields.starts')}>
          <DateTimePill
            label={t('agenda:fields.startDate')}
            value={startDate}
            onChange={(date) => change(moveStart(values, { startDate: date }))}
          />
          {!allDay && (
            <DateTimePill
              mode="time"
              label={t('agenda:fields.startTime')}
              value={values.startTime}
              onChange={(startTime) => change(moveStart(values, { startTime }))}
            />
          )}
        </ControlRow>
        <ControlRow label={t('agenda:fields.ends')} error={errors.endTime}>
          <DateTimePill
            label={t('agenda:fields.endDate')}
            value={addDays(startDate, values.endDayOffset)}
            onChange={(date) => change({ endDayOffset: countDaysBetween(startDate, date) })}
          />
          {!allDay && (
            <DateTimePill
              mode="time"
              label={t('agenda:fields.endTime')}
              value={values.endTime}
              onChange={(endTime) => change({ endTime })}
            />
          )}
        </ControlRow>
      </RowGroup>
      {!allDay && values.timeZone !== timeZone && (
        <FieldHint>
          {t('agenda:form.timeZone', { place: formatTimeZone(values.timeZone) })}
        </FieldHint>
      )}
    </View>
  );
}
