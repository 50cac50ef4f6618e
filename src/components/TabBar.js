import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { shadows, sizes } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBottomSpace } from './useBottomSpace';

function Tab({ icon, options, isSelected, onPress }) {
  const color = isSelected ? 'onAccent' : 'text';

  return (
    <Touchable
      role="tab"
      aria-label={options.tabBarAccessibilityLabel ?? options.title}
      aria-selected={isSelected}
      onPress={onPress}
      className={`flex-1 items-center justify-center gap-0.5 rounded-full ${isSelected ? 'bg-accent' : 'bg-transparent'}`}
    >
      <View>
        <Icon icon={icon} color={color} size={21} />
        {options.tabBarBadge > 0 && (
          <View className="absolute -top-1.5 left-3.5">
            <CountBadge count={options.tabBarBadge} tone={isSelected ? 'inverse' : 'accent'} />
          </View>
        )}
      </View>
      <Text
        variant="micro"
        weight="bold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {options.title}
      </Text>
    </Touchable>
  );
}

/** Fades the rows that scroll under the tab bar into the page. */
function BottomFade({ height }) {
  const { background } = useColors();

  return (
    <View pointerEvents="none" className="absolute inset-x-0 bottom-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="bottomFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="0.6" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#bottomFade)" />
      </Svg>
    </View>
  );
}

/** The floating tab bar. `icons` maps each route name to its Lucide component. */
export function TabBar({ state, descriptors, navigation, icons }) {
  const { edge, aboveTabBar } = useBottomSpace();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <>
      <BottomFade height={aboveTabBar} />
      <View
        role="tablist"
        className="absolute inset-x-4 flex-row rounded-full bg-surface-raised p-1.5"
        style={{ bottom: edge, height: sizes.tabBar, boxShadow: shadows.floating }}
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            icon={icons[route.name]}
            options={descriptors[route.key].options}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </>
  );
}
