import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { formatPhone } from '../../lib/phone';
import { LIMIT_VALUES } from './describeImportError';

const DUPLICATE_KEYS = {
  already_exists: 'imports:causes.alreadyExists',
  repeated_in_file: 'imports:causes.repeated',
};
const UNUSABLE_KEYS = {
  name_missing: 'imports:causes.nameMissing',
  name_too_long: 'imports:causes.nameTooLong',
  notes_too_long: 'imports:causes.notesTooLong',
  not_a_client: 'imports:causes.notAClient',
  card_damaged: 'imports:causes.cardDamaged',
};

/** Returns the GroupedList sections of the skipped rows, with those that need attention first. */
export function buildSkippedSections({ errors, fileFormat }, t) {
  const numberKey = fileFormat === 'vcard' ? 'imports:skipped.card' : 'imports:skipped.row';
  const buildSection = (key, causeKeys, color) => {
    const items = errors
      .filter(({ cause }) => cause in causeKeys)
      .map((error) => ({
        ...error,
        id: error.row,
        causeKey: causeKeys[error.cause],
        numberKey,
        color,
      }));
    return { key, title: t(key), count: items.length, rowType: 'skipped', items };
  };

  return [
    buildSection('imports:skipped.unusable', UNUSABLE_KEYS, 'warning'),
    buildSection('imports:skipped.duplicates', DUPLICATE_KEYS, 'textMuted'),
  ].filter(({ count }) => count > 0);
}

export function SkippedRow({ item: { row, label, causeKey, numberKey, color } }) {
  const { t } = useTranslation();

  return (
    <ListRow
      title={label || t('imports:skipped.noLabel')}
      titleLineCount={1}
      subtitle={t(causeKey, LIMIT_VALUES)}
      subtitleColor={color}
      lineCount={4}
      trailing={<Badge label={t(numberKey, { row })} />}
    />
  );
}

function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

export function ClientPreviewRow({ client }) {
  const { t } = useTranslation();
  const { name, phone, email, contacts, contactCount, isNew } = client;
  const hiddenCount = contactCount - contacts.length;
  const lines = [
    !isNew && t('imports:preview.existing'),
    joinDetails(formatPhone(phone), email),
    ...contacts.map((contact) =>
      joinDetails(contact.name, formatPhone(contact.phone) || contact.email),
    ),
    hiddenCount > 0 && t('imports:preview.moreContacts', { count: hiddenCount }),
  ];

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      titleLineCount={1}
      subtitle={lines.filter(Boolean).join('\n')}
      lineCount={8}
    />
  );
}
