import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { useDialogs } from '../../components/DialogProvider';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';

const FIELDS = {
  name: { label: 'common:fields.name', hint: 'imports:fields.nameHint' },
  firstName: { label: 'imports:fields.firstName' },
  middleName: { label: 'imports:fields.middleName' },
  lastName: { label: 'imports:fields.lastName' },
  company: { label: 'common:fields.company', hint: 'imports:fields.companyHint' },
  clientName: { label: 'common:fields.client', hint: 'imports:fields.clientHint' },
  phone: { label: 'common:fields.phone' },
  email: { label: 'common:fields.email' },
  role: { label: 'common:fields.role' },
  notes: { label: 'common:fields.notes', tone: 'neutral' },
  ignore: { label: 'imports:fields.ignore', tone: 'neutral' },
};

/** A column of the file, with the field that it fills. Pressing it offers the other fields. */
export function ColumnRow({ column, onChange }) {
  const { t } = useTranslation();
  const { chooseOption } = useDialogs();
  const title = column.header ?? t('imports:columns.unnamed', { number: column.index + 1 });
  const samples = column.samples.join(' · ');
  const { label, tone = 'accentSoft' } = FIELDS[column.field];

  async function chooseField() {
    const field = await chooseOption({
      title: t('imports:columns.question', { name: title }),
      message: column.samples[0],
      selectedValue: column.field,
      options: Object.entries(FIELDS).map(([value, option]) => ({
        value,
        label: t(option.label),
        description: option.hint && t(option.hint),
      })),
    });
    if (field && field !== column.field) onChange(column.index, field);
  }

  return (
    <ListRow
      title={title}
      titleColor={column.field === 'ignore' ? 'textMuted' : 'text'}
      titleLineCount={2}
      subtitle={samples}
      aria-label={`${title}, ${t(label)}`}
      onPress={chooseField}
      trailing={
        <>
          <Badge label={t(label)} tone={tone} />
          <Icon icon={ChevronDown} size={16} />
        </>
      }
    />
  );
}
