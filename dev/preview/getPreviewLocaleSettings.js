// A browser does not report the region's currency, so the preview knows a few.
const CURRENCY_BY_REGION = { AR: 'ARS', CL: 'CLP', CO: 'COP', GB: 'GBP', MX: 'MXN', US: 'USD' };

export function getPreviewLocaleSettings() {
  const locale = new Intl.Locale(navigator.language);
  const { region } = locale.maximize();
  const { hour12, timeZone } = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
  }).resolvedOptions();

  return {
    languageCode: locale.language,
    languageTag: locale.baseName,
    regionCode: region,
    currencyCode: CURRENCY_BY_REGION[region] ?? 'EUR',
    timeZone,
    // Intl numbers Sunday as 7. Firefox has no week information.
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
    uses24HourClock: !hour12,
  };
}
