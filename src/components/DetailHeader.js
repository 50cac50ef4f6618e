import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { goBack, openRecordForm } from '../navigation/navigation';
import { getRecordLabel } from '../sync/queue/mutationFields';
import { useDialogs } from './DialogProvider';
import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';
import { useDeleteRecord } from './useDeleteRecord';

/**
 * The header of a record's detail: Back, Edit, and a menu of `menuOptions` (see `showMenu`) that
 * ends with Delete. A header with a `title` has less room, so Edit moves into the menu.
 */
export function DetailHeader({ type, record, eyebrow, title, menuOptions = [], deleteLabel }) {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const deleteRecord = useDeleteRecord();
  const name = getRecordLabel(record);
  const openForm = () => openRecordForm(type, record.id);

  async function deleteAndLeave() {
    if (await deleteRecord(type, record.id, name)) goBack();
  }

  const options = [
    ...(title ? [{ icon: Pencil, label: t('common:actions.edit'), onSelect: openForm }] : []),
    ...menuOptions,
    { icon: Trash, label: deleteLabel, isDestructive: true, onSelect: deleteAndLeave },
  ];

  return (
    <ScreenHeader hasBackButton eyebrow={eyebrow} title={title}>
      {!title && <IconButton icon={Pencil} label={t('common:actions.edit')} onPress={openForm} />}
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.moreOptions')}
        onPress={() => showMenu({ title: name, options })}
      />
    </ScreenHeader>
  );
}
