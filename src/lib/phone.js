import { parsePhoneNumberFromString } from 'libphonenumber-js';

// Address books wrap a copied number in invisible direction marks.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const INTERNATIONAL_PREFIX = /^\(?(?:\+|00)/;

function parsePhone(text, region) {
  const phoneNumber = parsePhoneNumberFromString(text, {
    defaultCountry: region?.toUpperCase(),
    extract: false,
  });
  // E.164 has no extension, so accepting one would drop it silently.
  return phoneNumber?.isPossible() && !phoneNumber.ext ? phoneNumber : null;
}

/** Returns `text` as E.164, or null. `region` is the ISO country of national numbers. */
export function normalizePhone(text, region) {
  const typedText = (text ?? '').replace(DIRECTION_MARKS, '').replace(/\s+/g, ' ').trim();
  const phoneNumber =
    parsePhone(typedText.replace(INTERNATIONAL_PREFIX, '+'), region) ??
    parsePhone(typedText, region);
  return phoneNumber?.number ?? null;
}

/** Formats an E.164 number for display, and returns any other text unchanged. */
export function formatPhone(phone) {
  if (!phone) return '';
  return parsePhone(phone)?.formatInternational() ?? phone;
}

export function getDigits(text) {
  return text ? text.replace(/\D+/g, '') : '';
}
