import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { TextField } from './TextField';

export function EmailField(props) {
  const { t } = useTranslation();

  return (
    <TextField
      name="email"
      label={t('common:fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField(props) {
  const { t } = useTranslation();
  return <TextField name="phone" label={t('common:fields.phone')} inputMode="tel" {...props} />;
}

export function NotesField(props) {
  const { t } = useTranslation();
  return <TextField name="notes" label={t('common:fields.notes')} multiline {...props} />;
}

/** `isNew` lets the phone's password manager suggest and save a password. */
export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      name="password"
      label={t('common:fields.password')}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          tone="plain"
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? t('common:actions.hidePassword') : t('common:actions.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
