import { Text } from '../Text';

export function FieldLabel({ children }) {
  return (
    <Text variant="label" color="accentText" className="px-1 pb-2">
      {children}
    </Text>
  );
}
