import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChipOptions } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useBottomSpace } from '../../components/useBottomSpace';
import { ZoomButton } from './ZoomButton';

export function EmptySheet() {
  const { t } = useTranslation();

  return (
    <View className="absolute inset-0 justify-center bg-surface">
      <EmptyState icon={Table} tone="neutral" title={t('viewer:sheet.empty')} />
    </View>
  );
}

/** The whole text of the selected cell, which its column may cut off. */
function CellValue({ reference, text }) {
  return (
    <View className="mx-3 mb-2 flex-row gap-3 rounded-field bg-surface px-4 py-3">
      <Text weight="bold" color="accentText">
        {reference}
      </Text>
      <ScrollView className="max-h-32 flex-1">
        <Text selectable accessibilityLiveRegion="polite">
          {text}
        </Text>
      </ScrollView>
    </View>
  );
}

/** The bar under a table: the selected cell, the workbook's tabs and the zoom button. */
export function SheetControls({ state: { sheet, cell, isZoomed }, send }) {
  const { t } = useTranslation();
  const { edge } = useBottomSpace();
  // A CSV file has one sheet, with no name.
  const hasTabs = sheet.names[0] !== '';

  return (
    <View className="pt-2" style={{ paddingBottom: edge }}>
      {cell && <CellValue {...cell} />}
      <View className="flex-row items-center gap-2 pr-3">
        {hasTabs ? (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            className="flex-1"
            contentContainerClassName="gap-2 pl-3"
          >
            <ChipOptions
              options={sheet.names.map((label, value) => ({ label, value }))}
              value={sheet.index}
              onChange={(index) => send({ type: 'selectSheet', index })}
            />
          </ScrollView>
        ) : (
          <Text variant="caption" color="textMuted" className="flex-1 pl-4">
            {t('viewer:sheet.rowCount', { count: sheet.rowCount })}
          </Text>
        )}
        <ZoomButton isZoomed={isZoomed} onPress={() => send({ type: 'toggleZoom' })} />
      </View>
    </View>
  );
}
