import { z } from 'zod';

import limits from '../../api/limits.json';
import { parseAmount } from '../../lib/money';

// Each message is a translation key; FieldError translates it.

// The server decides what is deliverable. This catches a missing `@` or domain.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;

function convertEmptyToNull(text) {
  return text === '' ? null : text;
}

const name = z.string().trim().max(limits.nameMaxLength, 'common:errors.nameTooLong');

const email = z
  .string()
  .trim()
  .max(limits.emailMaxLength, 'common:errors.emailInvalid')
  .refine((text) => text === '' || EMAIL_PATTERN.test(text), 'common:errors.emailInvalid');

export const requiredName = name.min(1, 'common:errors.required');
export const optionalName = name.transform(convertEmptyToNull);

export const requiredEmail = email.min(1, 'common:errors.required');
export const optionalEmail = email.transform(convertEmptyToNull);

export const optionalNotes = z
  .string()
  .trim()
  .max(limits.notesMaxLength, 'common:errors.notesTooLong')
  .transform(convertEmptyToNull);

export const requiredChoice = z.string('common:errors.choiceRequired');
export const optionalChoice = z.string().nullable();

export const existingPassword = z
  .string()
  .min(1, 'common:errors.required')
  .max(limits.passwordMaxLength, 'common:errors.passwordTooLong');

export const newPassword = z
  .string()
  .min(limits.passwordMinLength, 'common:errors.passwordTooShort')
  .max(limits.passwordMaxLength, 'common:errors.passwordTooLong');

export const teamName = z
  .string()
  .trim()
  .min(limits.teamNameMinLength, 'common:errors.teamNameLength')
  .max(limits.teamNameMaxLength, 'common:errors.teamNameLength');

/** Adds `amount` and `currency` to an object schema, and outputs the amount as a decimal string. */
export function withParsedAmount(schema, locale) {
  const parseValues = ({ amount, currency }) => parseAmount(amount, { locale, currency });

  return schema
    .safeExtend({ amount: z.string(), currency: z.string() })
    .refine((values) => !parseValues(values).errorCode, {
      path: ['amount'],
      error: ({ input }) => `common:errors.amount.${parseValues(input).errorCode}`,
      // Report the amount together with the errors of the other fields.
      when: () => true,
    })
    .transform((values) => ({ ...values, amount: parseValues(values).amount }));
}
