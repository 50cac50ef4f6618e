import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function HomeScreen() {
  const { t } = useTranslation();

  return (
    <Screen testID="home-screen">
      <ScreenHeader title={t('common:tabs.home')} />
    </Screen>
  );
}
