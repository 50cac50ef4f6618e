import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import limits from '../../api/limits.json';
import { Screen } from '../../components/Screen';
import { BackButton } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SyncNotice } from '../../components/SyncNotice';
import { parseQuery } from './searchQuery';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';
import { useRecentSearches } from './useRecentSearches';
import { useSearchGroups } from './useSearchGroups';

export function SearchScreen() {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  // The field shows each letter first, and the results follow.
  const text = useDeferredValue(typedText).trim();
  const query = useMemo(() => parseQuery(text), [text]);
  const groups = useSearchGroups(text);
  const { queries, addQuery, clearQueries } = useRecentSearches();

  const finishTyping = useCallback(() => {
    Keyboard.dismiss();
    if (query) addQuery(text);
  }, [query, text, addQuery]);

  return (
    <Screen>
      <View className="flex-row items-center gap-2 px-4 pb-2 pt-2">
        <BackButton />
        <SearchField
          autoFocus
          className="flex-1"
          placeholder={t('search:placeholder')}
          maxLength={limits.nameMaxLength}
          value={typedText}
          onChangeText={setTypedText}
          onSubmitEditing={finishTyping}
        />
      </View>
      <SyncNotice />
      {query ? (
        <SearchResults text={text} query={query} groups={groups} onOpen={finishTyping} />
      ) : (
        <SearchStart recentQueries={queries} onSelect={setTypedText} onClear={clearQueries} />
      )}
    </Screen>
  );
}
