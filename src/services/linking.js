import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

export const linking = {
  /** Resolves to false when no installed app handles `url`. */
  async openUrl(url) {
    // canOpenURL answers false for every scheme that the native manifests do not declare.
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      // iOS asks before it dials, and reports Cancel as a failure.
      return Platform.OS === 'ios' && url.startsWith('tel:');
    }
  },

  openSettings: () => Linking.openSettings(),
};
