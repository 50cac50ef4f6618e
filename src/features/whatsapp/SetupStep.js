import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';

const STEP_NUMBERS = [1, 2, 3, 4];

/** Heads a step of the set-up with its progress, its title and what it is for. */
export function StepHeading({ stepNumber, title, message }) {
  const { t } = useTranslation();

  return (
    <View className="px-1">
      <View className="mb-4 flex-row gap-1.5" aria-hidden>
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            className={`h-1.5 flex-1 rounded-full ${number <= stepNumber ? 'bg-accent-text' : 'bg-surface-muted'}`}
          />
        ))}
      </View>
      <Text variant="label" color="accentText">
        {t('whatsapp:step', { number: stepNumber, total: STEP_NUMBERS.length })}
      </Text>
      <Text variant="heading" role="heading" className="mt-1">
        {title}
      </Text>
      <Text color="textMuted" className="mt-1">
        {message}
      </Text>
    </View>
  );
}

export function NumberCircle({ number }) {
  return (
    <View className="h-8 w-8 items-center justify-center rounded-full bg-accent-container">
      <Text variant="button" weight="bold" maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
    </View>
  );
}

/** A row of a card whose text is never truncated. */
export function Instruction({ leading, title, message }) {
  return (
    <View className="flex-row items-start gap-3 px-4 py-3.5">
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}
