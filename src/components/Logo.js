import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { brand } from '../theme/tokens';
import { Text } from './Text';

export function Logo() {
  return (
    <View accessible role="img" aria-label="Cartera" className="flex-row items-center gap-2">
      <Svg width={28} height={28} viewBox="0 0 28 28">
        <Rect width={28} height={28} rx={9} fill={brand.tile} />
        <Path
          d="M19.3 9.4a7 7 0 1 0 0 9.2"
          stroke={brand.arc}
          strokeWidth={3.6}
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={19.6} cy={14} r={1.9} fill={brand.dot} />
      </Svg>
      <Text variant="heading" allowFontScaling={false}>
        cartera
      </Text>
    </View>
  );
}
