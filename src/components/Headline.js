import { useWindowDimensions, View } from 'react-native';

import { Text } from './Text';

const NARROW_SCREEN_WIDTH = 360;
const NARROW_STYLE = { fontSize: 26, lineHeight: 34 };

/** A bold line over a light line. */
export function Headline({ title, subtitle }) {
  const style = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? NARROW_STYLE : undefined;

  return (
    <View className="px-1">
      <Text variant="display" role="heading" numberOfLines={2} style={style}>
        {title}
      </Text>
      <Text variant="displayLight" style={style}>
        {subtitle}
      </Text>
    </View>
  );
}
