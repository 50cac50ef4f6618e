import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoMatchState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { Skeleton } from '../../components/Skeleton';
import { useRecordCount } from '../../sync/hooks';
import { useMessageSearch } from '../chat/hooks';
import { MessageResult, MessageSearchStatus } from './MessageResults';
import { RecordResult } from './RecordResult';

const MESSAGES = 'messages';
const MAX_PREVIEW_ROWS = 4;

/** Lists the first rows of each group, or every row of the group that the user expanded. */
function buildSections(groups, { expandedType, onExpand, t }) {
  const expandedGroup = groups.find(({ type }) => type === expandedType);

  return (expandedGroup ? [expandedGroup] : groups).map(({ type, items }) => {
    const title = t(`search:groups.${type}`);
    const section = { key: type, rowType: type, title, count: items.length, items };
    if (groups.length === 1) return section;
    if (expandedGroup) {
      return {
        ...section,
        action: { label: t('search:allResults'), onPress: () => onExpand(null) },
      };
    }
    if (items.length <= MAX_PREVIEW_ROWS) return section;
    const action = {
      label: t('common:actions.seeAll'),
      accessibilityLabel: t('search:seeAll', { title }),
      onPress: () => onExpand(type),
    };
    return { ...section, action, items: items.slice(0, MAX_PREVIEW_ROWS) };
  });
}

/** `query` is `text` as parsed by `parseQuery`. `groups` is null while the index is being built. */
export function SearchResults({ text, query, groups, onOpen }) {
  const { t } = useTranslation();
  const hasConversations = useRecordCount('conversations') > 0;
  const { messages, status, retry } = useMessageSearch(hasConversations ? text : '');
  const [expansion, setExpansion] = useState(null);
  const expandedType = expansion?.text === text ? expansion.type : null;

  const sections = useMemo(() => {
    if (!groups) return [];
    const messageGroups = messages.length > 0 ? [{ type: MESSAGES, items: messages }] : [];
    const onExpand = (type) => setExpansion({ text, type });
    return buildSections([...groups, ...messageGroups], { expandedType, onExpand, t });
  }, [groups, messages, text, expandedType, t]);

  const renderRow = useCallback(
    (item, { key }) =>
      key === MESSAGES ? (
        <MessageResult message={item} query={query} onOpen={onOpen} />
      ) : (
        <RecordResult type={key} id={item.id} query={query} onOpen={onOpen} />
      ),
    [query, onOpen],
  );

  return (
    <GroupedList
      sections={sections}
      renderRow={renderRow}
      scrollResetKey={`${expandedType}:${text}`}
      empty={groups ? status !== 'loading' && <NoMatchState query={text} /> : <Skeleton />}
      footer={
        groups && !expandedType ? <MessageSearchStatus status={status} retry={retry} /> : null
      }
    />
  );
}
