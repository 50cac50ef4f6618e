import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { Section } from './Section';
import { Text } from './Text';

const COLLAPSED_LENGTH = 280;
const COLLAPSED_LINE_COUNT = 6;

/** Shows a record's notes, collapsed when long, and nothing when there are none. */
export function NotesSection({ notes }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!notes) return null;

  const isLong = notes.length > COLLAPSED_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT;
  const toggleAction = {
    label: isExpanded ? t('common:actions.showLess') : t('common:actions.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section title={t('common:fields.notes')} action={isLong ? toggleAction : undefined}>
      <Card>
        <Text selectable numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
          {notes}
        </Text>
      </Card>
    </Section>
  );
}
