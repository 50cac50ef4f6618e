import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RowGroup } from '../../components/Card';
import { ChipField } from '../../components/form/choiceFields';
import { DateField } from '../../components/form/DateField';
import { NotesField } from '../../components/form/inputFields';
import { AmountField, CurrencyField, useDefaultCurrency } from '../../components/form/moneyFields';
import { RecordFormRoute } from '../../components/form/RecordFormRoute';
import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import {
  optionalChoice,
  optionalNotes,
  requiredChoice,
  requiredName,
  withParsedAmount,
} from '../../components/form/schemas';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { showToast } from '../../components/ToastHost';
import { getMonth } from '../../lib/dates';
import { formatAmountForInput } from '../../lib/money';
import { goBack } from '../../navigation/navigation';
import { useFormatters, useLocaleSettings, useToday } from '../../settings/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { ClientField } from '../clients/ClientField';
import { CategoryField } from './CategoryField';
import { TRANSACTION_TYPES } from './totals';

const transactionSchema = z.object({
  type: z.enum(TRANSACTION_TYPES),
  date: requiredChoice,
  category: requiredName,
  clientId: optionalChoice,
  note: optionalNotes,
});

function TransactionForm({ editor }) {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const { locale } = useLocaleSettings();
  const { formatMonth } = useFormatters();
  const today = useToday();
  const defaultCurrency = useDefaultCurrency();
  const { record: transaction, params } = editor;
  const currency = transaction?.currency ?? defaultCurrency;
  const initialDate = transaction?.date ?? params.date ?? today;
  const form = useSchemaForm(withParsedAmount(transactionSchema, locale), {
    type: transaction?.type ?? 'income',
    amount: formatAmountForInput(transaction?.amount, { locale, currency }),
    currency,
    date: initialDate,
    category: transaction?.category ?? '',
    clientId: transaction?.clientId ?? params.clientId ?? null,
    note: transaction?.note ?? '',
  });

  function leaveForm() {
    const values = form.getValues();
    const month = getMonth(values.date);
    if (!transaction) preferences.setState({ lastCurrency: values.currency });
    goBack();
    // The list behind the form shows the month that the form opened on.
    if (month !== getMonth(initialDate)) {
      showToast(t('finances:form.savedIn', { month: formatMonth(month, 'withYear') }));
    }
  }

  return (
    <RecordFormScreen
      editor={editor}
      form={form}
      onDone={leaveForm}
      eyebrow={t('finances:title')}
      title={transaction ? t('finances:form.editTitle') : t('finances:form.newTitle')}
      submitLabel={t('finances:form.save')}
      deleteLabel={t('finances:form.delete')}
    >
      <ChipField
        name="type"
        options={[
          { value: 'income', icon: ArrowDownLeft, label: t('finances:form.income') },
          { value: 'expense', icon: ArrowUpRight, label: t('finances:form.expense') },
        ]}
      />
      <AmountField autoFocus={!transaction} nextField="category" />
      <CategoryField />
      <RowGroup>
        <CurrencyField />
        <DateField name="date" label={t('finances:fields.date')} />
        <ClientField />
      </RowGroup>
      <NotesField name="note" label={t('finances:fields.note')} />
    </RecordFormScreen>
  );
}

export function TransactionFormScreen() {
  return <RecordFormRoute type="transactions" form={TransactionForm} />;
}
