import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { useDialogs } from '../../components/DialogProvider';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useTeamActions } from './useTeamActions';

export const MemberRow = memo(function MemberRow({ member, isOwner }) {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const { removeMember, transferOwnership } = useTeamActions();

  function showMemberMenu() {
    showMenu({
      title: member.name,
      message: member.email,
      options: [
        {
          icon: Crown,
          label: t('team:transfer.action'),
          onSelect: () => transferOwnership(member),
        },
        {
          icon: UserMinus,
          label: t('team:remove.action'),
          isDestructive: true,
          onSelect: () => removeMember(member),
        },
      ],
    });
  }

  return (
    <ListRow
      leading={<Avatar name={member.name} tone={isOwner ? 'accent' : undefined} />}
      title={member.name}
      subtitle={member.email}
      {...(isOwner
        ? { trailing: <Badge label={t('team:roles.owner')} tone="accentSoft" /> }
        : {
            trailing: <Icon icon={Ellipsis} />,
            'aria-label': t('team:members.manage', { name: member.name }),
            onPress: showMemberMenu,
          })}
    />
  );
});
