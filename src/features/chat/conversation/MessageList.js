import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { useColors } from '../../../theme/useTheme';
import { MessageRow } from './MessageRow';

const FOLLOW_DISTANCE = 120;
const SCROLL_BUTTON_DISTANCE = 500;
// A new message scrolls into view near the end, and leaves the position alone further up.
const POSITION_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };
// The list is inverted, so this starts a short conversation at the top of the screen.
const CONTENT_STYLE = { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 4 };

const getRowKey = (row) => row.message.id;

function OlderPageStatus({ olderPage }) {
  const { t } = useTranslation();
  const colors = useColors();

  if (!olderPage.isError) {
    return <ActivityIndicator color={colors.textMuted} style={{ height: 56 }} />;
  }
  return (
    <Notice
      tone="neutral"
      message={t('chat:history.olderFailed')}
      action={{ label: t('common:actions.retry'), onPress: () => olderPage.mutate() }}
      className="mx-4 my-1.5"
    />
  );
}

/** An inverted FlatList, which keeps the newest row at the composer while the keyboard moves. */
export function MessageList({ rows, hasOlder, olderPage, onShowMenu }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const newestMessage = rows[0].message;
  const sendingId = newestMessage.isLocal ? newestMessage.id : null;

  const scrollToLatest = useCallback(() => listRef.current?.scrollToOffset({ offset: 0 }), []);
  const renderRow = useCallback(
    ({ item }) => <MessageRow {...item} onShowMenu={onShowMenu} />,
    [onShowMenu],
  );

  useEffect(() => {
    if (sendingId) scrollToLatest();
  }, [sendingId, scrollToLatest]);

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListFooterComponent={hasOlder ? <OlderPageStatus olderPage={olderPage} /> : null}
        onEndReached={() => hasOlder && !olderPage.isPending && olderPage.mutate()}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > SCROLL_BUTTON_DISTANCE)
        }
        initialNumToRender={15}
        windowSize={7}
        maintainVisibleContentPosition={POSITION_ANCHOR}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {isScrolledUp && (
        <View className="absolute bottom-2 right-4">
          <IconButton
            icon={ChevronDown}
            tone="neutral"
            label={t('chat:history.scrollToLatest')}
            onPress={scrollToLatest}
          />
        </View>
      )}
    </View>
  );
}
