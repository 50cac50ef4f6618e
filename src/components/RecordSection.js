import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Section } from './Section';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 25;

/**
 * A titled card of related records on a detail screen. It shows `summary`, the first few,
 * and more on request. With no `items`, it shows one row that adds a record, or nothing without `onAdd`.
 */
export function RecordSection({ title, action, summary, items, renderRow, addLabel, onAdd }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  const isEmpty = items.length === 0;
  if (isEmpty && !onAdd) return null;

  const addAction = {
    label: t('common:actions.add'),
    accessibilityLabel: addLabel,
    onPress: onAdd,
  };

  return (
    <Section title={title} count={items.length} action={onAdd && !isEmpty ? addAction : action}>
      <RowGroup>
        {!isEmpty && summary}
        {items.slice(0, rowCount).map((item) => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={t('common:actions.showMore', { count: Math.min(hiddenCount, PAGE_ROW_COUNT) })}
            titleColor="textMuted"
            trailing={<Icon icon={ChevronDown} color="textMuted" />}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
        {isEmpty && (
          <ListRow
            leading={<Icon icon={Plus} color="textMuted" />}
            title={addLabel}
            titleColor="textMuted"
            trailing={null}
            onPress={onAdd}
          />
        )}
      </RowGroup>
    </Section>
  );
}
