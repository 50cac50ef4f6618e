import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { HeaderBar } from './ViewerHeader';

const TYPING_DELAY_MS = 200;
const MAX_QUERY_LENGTH = 200;

function MatchCount({ matchNumber, matchCount, isSearching }) {
  const { t } = useTranslation();
  const hasNoMatch = matchCount === 0 && !isSearching;
  const position = t('viewer:find.position', { matchNumber, matchCount });

  return (
    <Text
      variant="caption"
      color={hasNoMatch ? 'danger' : 'textMuted'}
      isTabular
      accessibilityLiveRegion="polite"
      aria-label={hasNoMatch ? t('common:noMatch.title') : undefined}
    >
      {isSearching ? `${position}…` : position}
    </Text>
  );
}

/** Replaces the header during a search. A change of `sheetIndex` repeats the search. */
export function FindBar({ matches, sheetIndex, send, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const hasResult = query.trim() !== '' && Boolean(matches?.query.trim());
  const hasMatches = hasResult && matches.matchCount > 0;

  useEffect(() => {
    const timer = setTimeout(() => send({ type: 'find', query }), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [send, query, sheetIndex]);

  useEffect(() => () => send({ type: 'find', query: '' }), [send]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function stepMatch(step) {
    Keyboard.dismiss();
    send({ type: 'stepMatch', step });
  }

  return (
    <HeaderBar>
      <IconButton icon={X} label={t('viewer:find.close')} onPress={onClose} />
      <View className="flex-1 flex-row items-center rounded-full bg-surface pl-4">
        <TextInput
          autoFocus
          role="searchbox"
          aria-label={t('viewer:find.open')}
          placeholder={t('viewer:find.placeholder')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          className="min-h-11 flex-1 pr-2"
        />
        {hasResult && <MatchCount {...matches} />}
        <IconButton
          icon={ChevronUp}
          tone="plain"
          label={t('viewer:find.previous')}
          disabled={!hasMatches}
          onPress={() => stepMatch(-1)}
        />
        <IconButton
          icon={ChevronDown}
          tone="plain"
          label={t('viewer:find.next')}
          disabled={!hasMatches}
          onPress={() => stepMatch(1)}
        />
      </View>
    </HeaderBar>
  );
}
