import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FailureStep, ReadingStep } from './fileSteps';
import { PreviewStep } from './PreviewStep';
import { StartStep } from './StartStep';
import { SummaryStep } from './SummaryStep';
import { useClientImport } from './useClientImport';

function CurrentStep({ clientImport }) {
  const { file, preview, summary, error } = clientImport;
  if (summary) return <SummaryStep clientImport={clientImport} />;
  if (preview) return <PreviewStep clientImport={clientImport} />;
  if (error) return <FailureStep clientImport={clientImport} />;
  if (file) return <ReadingStep clientImport={clientImport} />;
  return <StartStep clientImport={clientImport} />;
}

export function ImportScreen() {
  const { t } = useTranslation();
  const clientImport = useClientImport();

  return (
    <Screen testID="import-screen">
      <ScreenHeader hasBackButton eyebrow={t('common:tabs.clients')} title={t('imports:title')} />
      <CurrentStep clientImport={clientImport} />
    </Screen>
  );
}
