import { ScrollView, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';

/** A 36-point pill inside a 44-point target. Inside a card, pass `tone="neutral"`. */
export function Chip({ label, icon, isSelected = false, tone = 'surface', ...props }) {
  const { background, color } = TONES[isSelected ? 'selected' : tone];

  return (
    <Touchable aria-label={label} aria-selected={isSelected} className="max-w-full py-1" {...props}>
      <View className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5 ${background}`}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="button" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One chip for each of `options` (`{ value, label, icon? }`), of which one is selected. */
export function ChipOptions({ options, value, onChange, tone }) {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      tone={tone}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** The scrolling row of filters under a screen's header. */
export function FilterBar({ children }) {
  return (
    <View>
      <ScrollView
        horizontal
        // A tap on the iOS status bar scrolls nothing if two scroll views accept it.
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-2"
      >
        {children}
      </ScrollView>
    </View>
  );
}
