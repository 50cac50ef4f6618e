import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { normalizeText } from '../../lib/text';
import { useRecord } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { PickerField } from './PickerField';
import { requiredName } from './schemas';

/**
 * A PickerField for the id of a named record of `type`. `listMatches(query)` returns the options
 * for existing records, and typing another name offers to create that record. With `noneLabel`,
 * the value can be null.
 */
export function RecordField({ name, type, listMatches, noneLabel, ...props }) {
  const { t } = useTranslation();
  const { mutations } = useRuntime();
  const record = useRecord(type, useWatch({ name }));

  function listOptions(query) {
    const options = listMatches(query);
    const { success: isValidName, data: newName } = requiredName.safeParse(query);
    if (!isValidName) return noneLabel ? [{ value: null, label: noneLabel }, ...options] : options;

    const normalizedName = normalizeText(newName);
    const isSameName = ({ label }) =>
      label.length === newName.length && normalizeText(label) === normalizedName;
    if (options.some(isSameName)) return options;

    const createOption = {
      value: 'create',
      icon: Plus,
      label: t('common:actions.create', { name: newName }),
      createValue: () => mutations.createRecord(type, { name: newName }),
    };
    return [...options, createOption];
  }

  return (
    <PickerField
      name={name}
      valueLabel={record?.name}
      placeholder={noneLabel ?? t('common:fields.choose')}
      listOptions={listOptions}
      {...props}
    />
  );
}
