import { View } from 'react-native';

export const FAKE_PICKER_TEST_ID = 'date-time-picker';

/** Exposes its props on a host view, where a test reads them and fires `confirm` or `cancel`. */
export function FakeDateTimePicker(props) {
  return <View testID={FAKE_PICKER_TEST_ID} {...props} />;
}
