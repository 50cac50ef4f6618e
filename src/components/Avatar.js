import { View } from 'react-native';

import { getInitials } from '../lib/text';
import { Text } from './Text';
import { TONES } from './tones';

const NAME_TONES = ['accentSoft', 'neutral', 'accentSoft', 'inverse', 'neutral'];

function getNameTone(name) {
  const codePointSum = Array.from(name ?? '').reduce((sum, char) => sum + char.codePointAt(0), 0);
  return NAME_TONES[codePointSum % NAME_TONES.length];
}

/** Shows the initials of `name`. Without `tone`, a name always gets the same color. */
export function Avatar({ name, size = 44, tone = getNameTone(name) }) {
  const { background, color } = TONES[tone];
  const fontSize = Math.max(11, Math.round(size * 0.34));

  return (
    <View
      className={`items-center justify-center rounded-full ${background}`}
      style={{ width: size, height: size }}
    >
      <Text
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.35) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
