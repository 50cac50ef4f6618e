import { useWindowDimensions, View } from 'react-native';

import { sizes } from '../theme/tokens';
import { Text } from './Text';

const NARROW_STYLE = { fontSize: 26, lineHeight: 34 };

/** A bold line over a light line. */
export function Headline({ title, subtitle }) {
  const style = useWindowDimensions().width < sizes.narrowScreen ? NARROW_STYLE : undefined;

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
