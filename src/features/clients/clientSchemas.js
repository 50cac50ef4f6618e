import { z } from 'zod';

import limits from '../../api/limits.json';
import {
  optionalEmail,
  optionalName,
  optionalNotes,
  requiredChoice,
  requiredName,
} from '../../components/form/schemas';
import { normalizePhone } from '../../lib/phone';

const phoneText = z.string().trim().max(limits.phoneMaxLength, 'clients:errors.phoneTooLong');

/** A client's phone may be a switchboard with an extension, so any text is kept. */
export function buildClientSchema(regionCode) {
  return z.object({
    name: requiredName,
    company: optionalName,
    phone: phoneText.transform((text) => normalizePhone(text, regionCode) ?? (text || null)),
    email: optionalEmail,
    notes: optionalNotes,
  });
}

/** A contact's phone identifies a WhatsApp chat, so it must convert to E.164. */
export function buildContactSchema(regionCode) {
  return z.object({
    clientId: requiredChoice,
    name: requiredName,
    role: optionalName,
    phone: phoneText
      .refine((text) => !text || normalizePhone(text, regionCode), 'clients:errors.phoneInvalid')
      .transform((text) => normalizePhone(text, regionCode)),
    email: optionalEmail,
  });
}
