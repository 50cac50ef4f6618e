import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useSyncState } from '../../sync/hooks';
import { LIMIT_VALUES } from './describeImportError';
import { StepFooter } from './StepFooter';

const SOURCES = [
  { icon: FileSpreadsheet, title: 'imports:start.sheet', hint: 'imports:start.sheetHint' },
  { icon: Mail, title: 'imports:start.mail', hint: 'imports:start.mailHint' },
  { icon: Smartphone, title: 'imports:start.phone', hint: 'imports:start.phoneHint' },
];

export function StartStep({ clientImport }) {
  const { t } = useTranslation();
  const isOnline = useSyncState((state) => state.isOnline);

  return (
    <>
      <ScrollContent>
        <Card tone="inverse" className="gap-2">
          <IconCircle icon={FileUp} tone="accent" />
          <Text variant="heading" color="onSurfaceInverse" className="mt-2">
            {t('imports:start.title')}
          </Text>
          <Text color="onSurfaceInverse">{t('imports:start.message')}</Text>
        </Card>
        <Section title={t('imports:start.sources')}>
          <RowGroup>
            {SOURCES.map(({ icon, title, hint }) => (
              <ListRow
                key={title}
                leading={<IconCircle icon={icon} />}
                title={t(title)}
                subtitle={t(hint)}
                lineCount={5}
              />
            ))}
          </RowGroup>
        </Section>
        <Text variant="caption" color="textMuted" className="mt-3 text-center">
          {t('imports:start.limits', LIMIT_VALUES)}
        </Text>
      </ScrollContent>
      <StepFooter>
        {!isOnline && <Notice icon={CloudOff} message={t('imports:start.offline')} />}
        <Button label={t('imports:start.choose')} onPress={clientImport.pickFile} />
      </StepFooter>
    </>
  );
}
