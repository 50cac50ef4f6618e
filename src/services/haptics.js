import * as Haptics from 'expo-haptics';

// Feedback is optional: a phone without a vibrator must not fail the action that it accompanies.
function ignoreError() {}

export const haptics = {
  signalSelection() {
    Haptics.selectionAsync().catch(ignoreError);
  },
  signalImpact() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError);
  },
  signalSuccess() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
  },
};
