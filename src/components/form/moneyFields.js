import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CURRENCY_CODES, getCurrencyName } from '../../lib/currencies';
import { normalizeText, splitQuery } from '../../lib/text';
import { useLocaleSettings, usePreference } from '../../settings/hooks';
import { Text } from '../Text';
import { PickerField } from './PickerField';
import { TextField } from './TextField';

/** The currency that a new amount starts with: the last one saved, or else the phone's. */
export function useDefaultCurrency() {
  const { currencyCode } = useLocaleSettings();
  return usePreference('lastCurrency') ?? currencyCode;
}

/** Edits `amount` as text, in a form that also has `currency`. See `withParsedAmount`. */
export function AmountField(props) {
  const { t } = useTranslation();
  const currency = useWatch({ name: 'currency' });

  return (
    <TextField
      name="amount"
      label={t('common:fields.amount')}
      inputMode="decimal"
      trailing={
        <Text weight="semibold" color="textMuted" className="pr-3.5">
          {currency}
        </Text>
      }
      {...props}
    />
  );
}

export function CurrencyField() {
  const { t } = useTranslation();
  const { language, currencyCode } = useLocaleSettings();
  const currency = useWatch({ name: 'currency' });
  const defaultCurrency = useDefaultCurrency();

  function listOptions(query) {
    const words = splitQuery(query);
    const codes = new Set([defaultCurrency, currencyCode, 'EUR', 'USD', ...CURRENCY_CODES]);
    return [...codes]
      .map((code) => ({ value: code, label: code, description: getCurrencyName(code, language) }))
      .filter(({ label, description }) => {
        const text = normalizeText(`${label} ${description}`);
        return words.every((word) => text.includes(word));
      });
  }

  return (
    <PickerField
      name="currency"
      label={t('common:fields.currency')}
      valueLabel={currency}
      listOptions={listOptions}
    />
  );
}
