import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

export function SearchField({ value, onChangeText, placeholder, className = '', ...props }) {
  const { t } = useTranslation();

  return (
    <View className={`flex-row items-center rounded-full bg-surface pl-4 pr-1 ${className}`}>
      <Icon icon={Search} color="textMuted" size={18} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 flex-1 px-2.5"
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          tone="plain"
          label={t('common:actions.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
