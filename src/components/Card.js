import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { TONES } from './tones';
import { Touchable } from './Touchable';

/** A padded card. With `onPress`, the whole card is a button. */
export function Card({ tone = 'surface', onPress, className = '', ...props }) {
  const Container = onPress ? Touchable : View;
  const radius = tone === 'surface' ? 'rounded-card' : 'rounded-highlight';

  return (
    <Container
      {...(onPress && { onPress })}
      className={`p-4 ${radius} ${TONES[tone].background} ${className}`}
      {...props}
    />
  );
}

export function Divider() {
  return <View className="ml-4 h-px bg-surface-muted" />;
}

/** A card of rows, with a divider between each two. Long lists use GroupedList. */
export function RowGroup({ children, className = '' }) {
  return (
    <View className={`overflow-hidden rounded-card bg-surface ${className}`}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
