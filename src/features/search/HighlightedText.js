import { Text as NativeText } from 'react-native';

import { useColors } from '../../theme/useTheme';
import { splitByMatches } from './highlights';

/** Goes inside a Text, whose font it inherits. `query` comes from `parseQuery`. */
export function HighlightedText({ text, query }) {
  const colors = useColors();
  const matchStyle = { backgroundColor: colors.accent, color: colors.onAccent };

  return splitByMatches(text, query).map((part, index) =>
    part.isMatch ? (
      <NativeText key={index} testID="match" style={matchStyle}>
        {part.text}
      </NativeText>
    ) : (
      part.text
    ),
  );
}
