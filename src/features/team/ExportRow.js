import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useColors } from '../../theme/useTheme';
import { useExportTeam } from '../exports/useExportTeam';

export function ExportRow({ title }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { exportTeam, isExporting, progress } = useExportTeam();

  return (
    <View>
      <ListRow
        leading={<IconCircle icon={Download} />}
        title={title}
        subtitle={isExporting ? t('team:export.running') : t('team:export.hint')}
        lineCount={3}
        trailing={isExporting ? <ActivityIndicator color={colors.accentText} /> : undefined}
        aria-busy={isExporting}
        onPress={exportTeam}
      />
      {progress !== null && (
        <ProgressBar percent={progress * 100} label={title} className="mx-4 mb-3" />
      )}
    </View>
  );
}
