import { useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { Divider } from './Card';
import { RecordList } from './RecordList';
import { SectionHeader } from './Section';

function flattenSections(sections) {
  const entries = [];
  for (const section of sections) {
    if (section.title) entries.push({ section, isHeader: true });
    for (let index = 0; index < section.items.length; index += 1) entries.push({ section, index });
  }
  return entries;
}

function getEntryKey({ section, index, isHeader }) {
  return isHeader ? `header:${section.key}` : `${section.key}:${section.items[index].id}`;
}

function getEntryType({ section, index, isHeader }) {
  return isHeader ? 'header' : (section.items[index].rowType ?? section.rowType ?? 'row');
}

/** One row's slice of a card, since a virtualized list cannot wrap several rows in one view. */
export function CardSlice({ isFirst, isLast, children }) {
  const corners = `${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`;

  return (
    <View className={`overflow-hidden bg-surface ${corners}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/**
 * A virtualized list of titled cards. A section is `{ key, title?, count?, action?, items }`, and
 * each item has an `id`. `renderRow(item, section)` should return a memoized component. Rows are
 * recycled among those with the same `rowType`, which an item or its section can name.
 */
export function GroupedList({ sections, renderRow, ...props }) {
  const entries = useMemo(() => flattenSections(sections), [sections]);

  const renderEntry = useCallback(
    ({ item: { section, index, isHeader } }) =>
      isHeader ? (
        <SectionHeader title={section.title} count={section.count} action={section.action} />
      ) : (
        <CardSlice isFirst={index === 0} isLast={index === section.items.length - 1}>
          {renderRow(section.items[index], section)}
        </CardSlice>
      ),
    [renderRow],
  );

  return (
    <RecordList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      {...props}
    />
  );
}
