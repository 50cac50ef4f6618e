import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isActive)` on each move to the foreground or background, until unsubscribed. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports "inactive" under a permission prompt or Control Center, with the app visible.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
