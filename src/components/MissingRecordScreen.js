import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { goBack } from '../navigation/navigation';
import { DownloadGate } from './DownloadGate';
import { EmptyState } from './EmptyState';
import { Screen, ScrollContent } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Replaces the screen of a record that was deleted, or that has not been downloaded yet. */
export function MissingRecordScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader hasBackButton />
      <ScrollContent>
        <DownloadGate>
          <EmptyState
            icon={FileX}
            tone="neutral"
            title={t('common:missingRecord.title')}
            message={t('common:missingRecord.message')}
            action={{ label: t('common:actions.goBack'), onPress: goBack }}
          />
        </DownloadGate>
      </ScrollContent>
    </Screen>
  );
}
