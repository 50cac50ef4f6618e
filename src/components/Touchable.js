import { Pressable } from 'react-native';

/** The base of every control: it has a role, and dims while pressed or disabled. */
export function Touchable({ className = '', disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
