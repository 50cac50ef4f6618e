import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { UnsyncedIcon } from '../../components/UnsyncedIcon';
import { formatPhone } from '../../lib/phone';
import { openRecord } from '../../navigation/navigation';
import { useIsUnsynced } from '../../sync/hooks';

export const ClientRow = memo(function ClientRow({ client }) {
  const { t } = useTranslation();
  const isUnsynced = useIsUnsynced('clients', client.id);
  const summary = client.company ?? client.email ?? formatPhone(client.phone);

  return (
    <ListRow
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={isUnsynced ? t('sync:savedOnPhone') : summary}
      trailing={isUnsynced ? <UnsyncedIcon /> : undefined}
      onPress={() => openRecord('clients', client.id)}
    />
  );
});
