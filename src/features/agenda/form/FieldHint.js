import { Text } from '../../../components/Text';

/** A sentence under a card of fields. */
export function FieldHint({ children }) {
  return (
    <Text
      variant="caption"
      color="textMuted"
      accessibilityLiveRegion="polite"
      className="px-1 pt-2"
    >
      {children}
    </Text>
  );
}
