export { SignedInLayout as default } from '../../src/features/shell/SignedInLayout';

// A link or a notification opens its screen on top of the tabs.
export const unstable_settings = { anchor: '(tabs)' };
