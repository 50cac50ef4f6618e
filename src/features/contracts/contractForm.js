import { z } from 'zod';

import limits from '../../api/limits.json';
import {
  optionalChoice,
  requiredChoice,
  requiredName,
  withParsedAmount,
} from '../../components/form/schemas';
import { formatAmountForInput } from '../../lib/money';
import { DEFAULT_FIELDS } from '../../sync/recordTypes';
import { getNextPeriod, getPeriodEnd } from './contractPeriods';

const DEFAULT_MONTH_COUNT = 12;

const date = z.string().refine((text) => {
  const year = Number(text.split('-')[0]);
  return year >= limits.yearMin && year <= limits.yearMax;
}, 'contracts:errors.yearOutOfRange');

export const reminderDays = z
  .string()
  .trim()
  .refine(
    (text) => /^\d+$/.test(text) && Number(text) <= limits.reminderDaysMax,
    'contracts:errors.reminderDays',
  )
  .transform(Number);

export function buildContractSchema({ locale, isClientRequired }) {
  const schema = z
    .object({
      clientId: isClientRequired ? requiredChoice : optionalChoice,
      title: requiredName,
      start: date,
      end: date,
      reminderDays,
      attachmentIds: z.array(z.string()),
      renewedFromId: optionalChoice,
    })
    .refine(({ start, end }) => end >= start, {
      path: ['end'],
      error: 'contracts:errors.endBeforeStart',
      when: () => true,
    });
  return withParsedAmount(schema, locale);
}

/** Returns the fields of a new contract that starts today. */
export function buildNewContract({ today, currency, clientId = null, attachmentId }) {
  return {
    ...DEFAULT_FIELDS.contracts,
    clientId,
    title: '',
    start: today,
    end: getPeriodEnd(today, DEFAULT_MONTH_COUNT),
    amount: null,
    currency,
    attachmentIds: attachmentId ? [attachmentId] : [],
  };
}

/** Returns the same terms for the next period. The files stay with the period that they cover. */
export function buildRenewal(contract) {
  return { ...contract, ...getNextPeriod(contract), attachmentIds: [], renewedFromId: contract.id };
}

export function getContractFormValues(contract, { locale, queuedFileIds }) {
  const { clientId, title, start, end, currency, renewedFromId } = contract;
  return {
    clientId,
    title,
    start,
    end,
    currency,
    renewedFromId,
    amount: formatAmountForInput(contract.amount, { locale, currency }),
    reminderDays: String(contract.reminderDays),
    attachmentIds: [...new Set([...contract.attachmentIds, ...queuedFileIds])],
  };
}
