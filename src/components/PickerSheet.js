import { FlashList } from '@shopify/flash-list';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes } from '../theme/tokens';
import { NoMatchState } from './EmptyState';
import { CardSlice } from './GroupedList';
import { IconButton } from './IconButton';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

/**
 * A searchable list of options. `listOptions(query)` returns those that match, each with a unique
 * `value` (see OptionRow). `onSelect` receives the whole option.
 */
export function PickerSheet({ title, placeholder, listOptions, selectedValue, onSelect, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const options = listOptions(query);

  return (
    <Sheet isTall title={title} onClose={onClose}>
      <View className="flex-row items-center gap-2 px-4 pb-3">
        <SearchField
          className="flex-1"
          placeholder={placeholder ?? t('common:actions.search')}
          value={query}
          onChangeText={setQuery}
        />
        <IconButton icon={X} label={t('common:actions.close')} onPress={onClose} />
      </View>
      <FlashList
        data={options}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item: option, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === options.length - 1}>
            <OptionRow
              option={option}
              isSelected={option.value === selectedValue}
              onPress={() => onSelect(option)}
            />
          </CardSlice>
        )}
        ListEmptyComponent={query.trim() ? <NoMatchState query={query} /> : null}
        contentContainerStyle={{ paddingHorizontal: sizes.pageMargin }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}
