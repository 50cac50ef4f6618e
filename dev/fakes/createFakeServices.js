import { createFakeAudioServices } from './createFakeAudioServices';
import { createFakeContactServices } from './createFakeContactServices';
import { createFakeCoreServices } from './createFakeCoreServices';
import { createFakeFileServices } from './createFakeFileServices';
import { createFakePushServices } from './createFakePushServices';
import { createFakeViewerServices } from './createFakeViewerServices';
import { FakeDateTimePicker } from './FakeDateTimePicker';

const DEFAULT_LOCALE_SETTINGS = {
  languageCode: 'en',
  languageTag: 'en-GB',
  regionCode: 'ES',
  currencyCode: 'EUR',
  timeZone: 'Europe/Madrid',
  firstWeekday: 1,
  uses24HourClock: true,
};

/**
 * Builds the counterpart of `createDeviceServices` for screen tests. Adapters that only cause an
 * effect are Jest mock functions. `coreOptions` go to `createFakeCoreServices`.
 */
export function createFakeServices({ localeSettings, ...coreOptions } = {}) {
  const coreServices = createFakeCoreServices(coreOptions);
  const fileServices = createFakeFileServices(coreServices);

  return {
    ...coreServices,
    appVersion: '1.0.0',
    restartApp: jest.fn(async () => {}),
    getLocaleSettings: jest.fn(() => ({ ...DEFAULT_LOCALE_SETTINGS, ...localeSettings })),
    haptics: { signalSelection: jest.fn(), signalImpact: jest.fn(), signalSuccess: jest.fn() },
    linking: { openUrl: jest.fn(async () => true), openSettings: jest.fn(async () => {}) },
    clipboard: { copyText: jest.fn(async () => {}) },
    shareText: jest.fn(async () => {}),
    DateTimePicker: FakeDateTimePicker,
    ...createFakePushServices(),
    ...fileServices,
    ...createFakeViewerServices(),
    ...createFakeAudioServices(fileServices),
    ...createFakeContactServices(),
  };
}
