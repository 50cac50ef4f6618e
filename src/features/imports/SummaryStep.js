import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { Text } from '../../components/Text';
import { ResultCard } from './ResultCard';
import { buildSkippedSections, SkippedRow } from './resultRows';
import { StepFooter } from './StepFooter';

function renderSkippedRow(item) {
  return <SkippedRow item={item} />;
}

export function SummaryStep({ clientImport: { summary, pickFile } }) {
  const { t } = useTranslation();
  const sections = useMemo(() => buildSkippedSections(summary, t), [summary, t]);
  const hasUnusableRows = summary.errors.length > summary.duplicateCount;

  return (
    <>
      <GroupedList
        sections={sections}
        renderRow={renderSkippedRow}
        header={
          <>
            <ResultCard isDone result={summary} />
            {hasUnusableRows && (
              <Text variant="caption" color="textMuted" className="mt-3 px-1">
                {t('imports:summary.correctionHint')}
              </Text>
            )}
          </>
        }
        empty={
          <EmptyState
            icon={CheckCheck}
            title={t('imports:summary.completeTitle')}
            message={t('imports:summary.completeMessage')}
          />
        }
      />
      <StepFooter>
        <Button
          label={t('imports:summary.seeClients')}
          onPress={() => router.dismissTo('/clients')}
        />
        <Button tone="surface" label={t('imports:summary.importAnother')} onPress={pickFile} />
      </StepFooter>
    </>
  );
}
