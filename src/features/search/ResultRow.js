import { ListRow } from '../../components/ListRow';
import { UnsyncedIcon } from '../../components/UnsyncedIcon';
import { openRecord } from '../../navigation/navigation';
import { useIsUnsynced } from '../../sync/hooks';
import { HighlightedText } from './HighlightedText';
import { findHiddenMatch } from './highlights';
import { SEARCH_FIELDS } from './searchFields';

/**
 * One matching record. `names` are highlighted like the title, and `facts`, which search does not
 * read, follow them. A match in any other field comes first, so that it is never cut off.
 */
export function ResultRow({ result, title, names = [], facts = [], trailing, params, leading }) {
  const { type, record, query, onOpen } = result;
  const isUnsynced = useIsUnsynced(type, record.id);
  const nameText = names.filter(Boolean).join(' · ');
  const factText = facts.filter(Boolean).join(' · ');
  const visibleText = `${title} ${nameText}`;
  const hiddenMatch = findHiddenMatch(record, { fields: SEARCH_FIELDS[type], query, visibleText });

  function handlePress() {
    onOpen();
    openRecord(type, record.id, params);
  }

  const subtitle = (
    <>
      {hiddenMatch && <HighlightedText text={hiddenMatch} query={query} />}
      {hiddenMatch && (nameText || factText) ? '\n' : ''}
      <HighlightedText text={nameText} query={query} />
      {nameText && factText ? ` · ${factText}` : factText}
    </>
  );

  return (
    <ListRow
      leading={leading}
      title={<HighlightedText text={title} query={query} />}
      subtitle={(nameText || factText || hiddenMatch) && subtitle}
      titleLineCount={2}
      lineCount={hiddenMatch ? 3 : 2}
      trailing={isUnsynced ? <UnsyncedIcon /> : trailing}
      onPress={handlePress}
    />
  );
}
