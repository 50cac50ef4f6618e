import { capitalizeText } from '../../../lib/text';

const PLACEHOLDER = /\{\{(\d+)\}\}/g;

/** Turns an identifier such as `order_update` into "Order update". */
export function formatIdentifier(identifier) {
  return capitalizeText(identifier.replaceAll('_', ' '));
}

export function getParameterLabel(parameter, index, t) {
  return parameter.name
    ? formatIdentifier(parameter.name)
    : t('chat:templates.parameter', { number: index + 1 });
}

/** WhatsApp refuses line breaks and runs of spaces in a parameter. */
export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the template's text with `values`, and the label of each parameter that has none. */
export function renderTemplate({ text, parameters }, values, t) {
  return text.replace(PLACEHOLDER, (_, number) => {
    const index = number - 1;
    const label = getParameterLabel(parameters[index], index, t);
    return collapseWhitespace(values[index] ?? '') || `[${label}]`;
  });
}
