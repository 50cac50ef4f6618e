import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { normalizeText } from '../../lib/text';
import { useRecordQuery } from '../../sync/hooks';
import { listCategories } from './transactionIndexes';

const MAX_SUGGESTION_COUNT = 6;

/** Suggests the team's earlier categories, or common ones while the team has none. */
export function CategoryField() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [type, text] = useWatch({ name: ['type', 'category'] });
  const usedCategories = useRecordQuery(
    ['transactions'],
    (records) => listCategories(records, type),
    [type],
  );
  const categories =
    usedCategories.length > 0 ? usedCategories : t(`finances:commonCategories.${type}`).split(', ');
  const typedText = normalizeText(text.trim());
  const suggestions = categories
    .filter((category) => category !== text && normalizeText(category).includes(typedText))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View>
      <TextField name="category" label={t('finances:fields.category')} />
      {suggestions.length > 0 && (
        <View className="-mb-1 mt-1 flex-row flex-wrap gap-x-2">
          {suggestions.map((category) => (
            <Chip
              key={category}
              label={category}
              onPress={() =>
                setValue('category', category, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}
