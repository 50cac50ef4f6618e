import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { IconCircle } from '../../components/IconCircle';
import { useSortedRecords } from '../../sync/hooks';
import { MEMBERS_BY_NAME } from '../team/memberIndexes';

const AVATAR_SIZE = 32;

/** One option for each member, and a last one, with the value null, for nobody. */
export function useAssigneeOptions() {
  const { t } = useTranslation();
  const memberOptions = useSortedRecords(MEMBERS_BY_NAME).map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <Avatar name={name} size={AVATAR_SIZE} />,
  }));
  const unassignedOption = {
    value: null,
    label: t('projects:unassigned'),
    leading: <IconCircle icon={UserRoundX} tone="neutral" size={AVATAR_SIZE} />,
  };

  return [...memberOptions, unassignedOption];
}
