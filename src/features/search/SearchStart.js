import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';

/** What shows until the query is long enough: the recent searches, or what can be searched. */
export function SearchStart({ recentQueries, onSelect, onClear }) {
  const { t } = useTranslation();
  const clearAction = {
    label: t('common:actions.clear'),
    accessibilityLabel: t('search:recent.clear'),
    onPress: onClear,
  };

  return (
    <ScrollContent keyboardDismissMode="on-drag">
      {recentQueries.length === 0 ? (
        <EmptyState
          icon={Search}
          title={t('search:start.title')}
          message={t('search:start.message')}
        />
      ) : (
        <Section title={t('search:recent.title')} action={clearAction}>
          <RowGroup>
            {recentQueries.map((query) => (
              <ListRow
                key={query}
                leading={<Icon icon={History} color="textMuted" />}
                title={query}
                trailing={null}
                onPress={() => onSelect(query)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollContent>
  );
}
