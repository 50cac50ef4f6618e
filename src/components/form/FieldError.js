import { useTranslation } from 'react-i18next';

import limits from '../../api/limits.json';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** `error.message` is a translation key, whose text can name any of the API's limits. */
export function FieldError({ error, className = 'px-1 pt-1.5' }) {
  const { t } = useTranslation();
  const message = error?.message ? t(error.message, limits) : null;
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Text variant="caption" color="danger" role="alert" className={className}>
      {message}
    </Text>
  );
}

/** The error of a field that is a row of a card. */
export function RowError({ error }) {
  return <FieldError error={error} className="px-4 pb-3" />;
}
