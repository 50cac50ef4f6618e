import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/ServicesContext';

function CrashScreen() {
  const { t } = useTranslation();
  const { restartApp } = useServices();

  return (
    <Screen>
      <View className="flex-1 justify-center">
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={t('common:crash.title')}
          message={t('common:crash.message')}
          action={{ label: t('common:crash.restart'), onPress: () => restartApp() }}
        />
      </View>
    </Screen>
  );
}

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    hideSplashScreen();
    this.props.onError(error);
  }

  render() {
    return this.state.hasCrashed ? <CrashScreen /> : this.props.children;
  }
}
