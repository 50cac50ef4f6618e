import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Database from 'lucide-react-native/icons/database';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RowGroup } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { requiredName } from '../../components/form/schemas';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useRecordCount, useRecordQuery, useTeam } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { DeletionSummary } from './DeletionSummary';
import { ExportRow } from './ExportRow';
import { OwnerGate } from './OwnerGate';

const COUNTED_TYPES = [
  'clients',
  'projects',
  'tasks',
  'events',
  'contracts',
  'transactions',
  'conversations',
];

const NO_BREAK_SPACE = '\u00A0';

const confirmationSchema = z.object({ teamName: requiredName });

const API_ERRORS = { validation_failed: { field: 'teamName', message: 'team:delete.mismatch' } };

function countRecords(records) {
  return COUNTED_TYPES.map((type) => ({ type, count: records.getTable(type).size }));
}

function TeamDeletionSummary({ team, teammateCount }) {
  const { t } = useTranslation();
  const records = useRecordQuery(COUNTED_TYPES, countRecords)
    .filter(({ count }) => count > 0)
    .map(({ type, count }) => t(`common:recordCounts.${type}`, { count }))
    .map((text) => text.replace(' ', NO_BREAK_SPACE))
    .join(', ');

  return (
    <DeletionSummary
      title={t('team:delete.summary', { team: team.name })}
      effects={[
        {
          icon: Database,
          text: records ? t('team:delete.countedRecords', { records }) : t('team:delete.records'),
        },
        { icon: Users, text: t('team:delete.accounts', { count: teammateCount }) },
      ]}
    />
  );
}

/** Deleting the owner's account deletes the team, so both screens show this form. */
export function DeleteTeamForm({ eyebrow, title }) {
  const { t } = useTranslation();
  const { api, session } = useRuntime();
  const team = useTeam();
  const teammateCount = useRecordCount('members') - 1;
  const form = useSchemaForm(confirmationSchema, { teamName: '' });

  async function deleteTeam(body) {
    await api.request('DELETE', '/team', { body });
    await session.eraseAccount();
  }

  return (
    <FormScreen
      eyebrow={eyebrow}
      title={title}
      form={form}
      onSubmit={deleteTeam}
      // The sign-out has already replaced this screen.
      onDone={() => {}}
      apiErrors={API_ERRORS}
      submitLabel={t('team:delete.submit')}
      submitTone="danger"
    >
      <TeamDeletionSummary team={team} teammateCount={teammateCount} />
      <TextField
        name="teamName"
        label={t('auth:fields.teamName')}
        hint={t('team:delete.hint', { team: team.name })}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <RowGroup>
        <ExportRow title={t('team:delete.exportFirst')} />
        {teammateCount > 0 && (
          <ListRow
            leading={<IconCircle icon={Crown} />}
            title={t('team:delete.transfer')}
            subtitle={t('team:delete.transferHint')}
            lineCount={3}
            onPress={() => router.dismissTo('/team')}
          />
        )}
      </RowGroup>
    </FormScreen>
  );
}

export function DeleteTeamScreen() {
  const { t } = useTranslation();

  return (
    <OwnerGate>
      <DeleteTeamForm eyebrow={t('team:title')} title={t('team:delete.title')} />
    </OwnerGate>
  );
}
