import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';

const REPOSITORY_ROOT = join(__dirname, '../..');

/**
 * Compiles global.css as Metro does for a phone, and makes `className` take effect. Without it,
 * Jest ignores class names. Returns the compiled rules by class name.
 */
export function loadNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    { cwd: REPOSITORY_ROOT, env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: 'pipe' },
  );
  const stylesheet = cssToReactNativeRuntime(css.toString(), { inlineRem: 16 });
  StyleSheet.registerCompiled(stylesheet);
  // NativeWind registers React Native's components everywhere but in tests.
  require('react-native-css-interop/dist/runtime/components');
  return stylesheet.rules;
}
