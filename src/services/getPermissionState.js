/** Maps the permission response of an Expo module to 'granted', 'undetermined' or 'denied'. */
export function getPermissionState({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
