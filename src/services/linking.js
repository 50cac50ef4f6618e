import * as Linking from 'expo-linking';

export const linking = {
  /** Resolves to false when no installed app handles `url`. */
  async openUrl(url) {
    // canOpenURL answers false for every scheme that the native manifests do not declare.
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      return false;
    }
  },

  openSettings: () => Linking.openSettings(),
};
