import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a card. `title` and `subtitle` are strings or Text elements. `leading` and `trailing`
 * are part of the pressed area; a chevron is the default `trailing` of a pressable row.
 * `leadingControl` and `trailingControl` are separate targets, which screen readers can reach.
 */
export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  subtitleColor = 'textMuted',
  lineCount = 1,
  titleLineCount = lineCount,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  ...pressProps
}) {
  const isPressable = Boolean(pressProps.onPress);
  const Content = isPressable ? Touchable : View;
  const hasChevron = isPressable && trailing === undefined && !trailingControl;
  const padding = `${leadingControl ? 'pl-0.5' : 'pl-4'} ${trailingControl ? 'pr-2' : 'pr-4'}`;

  return (
    <View className="flex-row items-center">
      {leadingControl && <View className="pl-1.5">{leadingControl}</View>}
      <Content
        className={`min-h-14 flex-1 flex-row items-center gap-3 py-3 ${padding}`}
        {...pressProps}
      >
        {leading}
        <View className="flex-1">
          <Text variant="rowTitle" color={titleColor} numberOfLines={titleLineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color={subtitleColor} numberOfLines={lineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {hasChevron ? <Icon icon={ChevronRight} size={18} /> : trailing}
      </Content>
      {trailingControl && <View className="pr-3">{trailingControl}</View>}
    </View>
  );
}
