import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { AmountField, CurrencyField, useDefaultCurrency } from '../../components/form/moneyFields';
import { RecordFormRoute } from '../../components/form/RecordFormRoute';
import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { replaceWithRecord } from '../../navigation/navigation';
import { useLocaleSettings, useToday } from '../../settings/hooks';
import { useRecord } from '../../sync/hooks';
import { useQueuedFileIds } from '../attachments/hooks';
import { ClientField } from '../clients/ClientField';
import {
  buildContractSchema,
  buildNewContract,
  buildRenewal,
  getContractFormValues,
} from './contractForm';
import { FilesField } from './FilesField';
import { PeriodFields } from './PeriodFields';
import { ReminderDaysField } from './ReminderDaysField';
import { useSaveContract } from './useSaveContract';

function ContractForm({ editor }) {
  const { t } = useTranslation();
  const { locale } = useLocaleSettings();
  const today = useToday();
  const currency = useDefaultCurrency();
  const { record, params } = editor;
  const renewedContract = useRecord('contracts', params.renewedFromId);
  const [queuedFileIds] = useState(useQueuedFileIds(record?.id));
  const saveContract = useSaveContract(editor, queuedFileIds);

  const contract =
    record ??
    (renewedContract
      ? buildRenewal(renewedContract)
      : buildNewContract({ ...params, today, currency }));
  // A contract whose client was deleted stays editable.
  const isClientRequired = !record || Boolean(record.clientId);
  const form = useSchemaForm(
    buildContractSchema({ locale, isClientRequired }),
    getContractFormValues(contract, { locale, queuedFileIds }),
  );
  const newTitle = renewedContract ? t('contracts:form.renewTitle') : t('contracts:form.newTitle');
  const createsContract = !record || editor.isDeleted;

  return (
    <RecordFormScreen
      editor={editor}
      form={form}
      eyebrow={t('contracts:title')}
      title={record ? t('contracts:form.editTitle') : newTitle}
      submitLabel={t('contracts:form.save')}
      onSubmit={saveContract}
      onDone={createsContract ? (id) => replaceWithRecord('contracts', id) : undefined}
    >
      <TextField
        name="title"
        label={t('common:fields.title')}
        placeholder={t('contracts:form.titlePlaceholder')}
        autoFocus={!contract.title}
        nextField="amount"
      />
      <View className="gap-2.5">
        <AmountField />
        <RowGroup>
          <CurrencyField />
          <ClientField isRequired={isClientRequired} />
        </RowGroup>
      </View>
      <PeriodFields isNew={!record} />
      <ReminderDaysField />
      <FilesField />
    </RecordFormScreen>
  );
}

export function ContractFormScreen() {
  return <RecordFormRoute type="contracts" form={ContractForm} />;
}
