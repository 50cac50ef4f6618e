import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import ListTodo from 'lucide-react-native/icons/list-todo';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useFormatters, useLocaleSettings, useNow } from '../../settings/hooks';
import { useDayFormatter } from '../../settings/useDayFormatter';
import { useRecord, useRecordGroup } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { findDefaultOccurrence } from '../agenda/occurrenceLookup';
import { trimSupersededDates } from '../agenda/series/seriesEvents';
import { useEventFormatters } from '../agenda/useEventFormatters';
import { describeLatestMessage } from '../chat/conversationText';
import { useCorrespondent } from '../chat/hooks';
import { useContractStatus, useEndDescriber } from '../contracts/hooks';
import { PROJECTS_BY_CLIENT } from '../projects/projectIndexes';
import { useProjectSummary } from '../projects/useProjectSummary';
import { useTaskDue } from '../projects/useTaskDue';
import { ResultRow } from './ResultRow';

const DIGIT_WIDTH = 9;
const MAX_AMOUNT_FRACTION = 0.3;

const useClientName = (record) => useRecord('clients', record?.clientId)?.name;

function ClientResult({ result, record: client }) {
  const { t } = useTranslation();
  const count = useRecordGroup(PROJECTS_BY_CLIENT, client.id).length;

  return (
    <ResultRow
      result={result}
      leading={<Avatar name={client.name} />}
      title={client.name}
      names={[client.company]}
      facts={[count > 0 && t('common:recordCounts.projects', { count })]}
    />
  );
}

function ContactResult({ result, record: contact }) {
  return (
    <ResultRow
      result={result}
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      names={[useClientName(contact), contact.role]}
    />
  );
}

function ProjectResult({ result, record: project }) {
  const { t } = useTranslation();
  const { percentText } = useProjectSummary(project);
  const isActive = project.status === 'active';

  return (
    <ResultRow
      result={result}
      leading={<IconCircle icon={SquareCheckBig} tone={isActive ? 'accentSoft' : 'neutral'} />}
      title={project.name}
      names={[useClientName(project)]}
      facts={[isActive ? percentText : t(`projects:summary.${project.status}`)]}
    />
  );
}

function TaskResult({ result, record: task }) {
  const { t } = useTranslation();
  const project = useRecord('projects', task.projectId);
  const due = useTaskDue(task);
  const isDone = task.status === 'done';

  return (
    <ResultRow
      result={result}
      leading={
        <IconCircle
          icon={isDone ? CircleCheck : ListTodo}
          tone={isDone ? 'neutral' : 'accentSoft'}
        />
      }
      title={task.title}
      names={[useClientName(project), project?.name]}
      facts={[isDone ? t('search:taskDone') : due?.text]}
    />
  );
}

function EventResult({ result, record: event }) {
  const { timeZone } = useLocaleSettings();
  const { formatOccurrence } = useEventFormatters();
  const { records } = useRuntime();
  const now = useNow();
  const occurrence = findDefaultOccurrence(trimSupersededDates(records, event), { now, timeZone });

  return (
    <ResultRow
      result={result}
      leading={<IconCircle icon={CalendarDays} />}
      title={event.title}
      names={[useClientName(event)]}
      facts={[occurrence && formatOccurrence(occurrence)]}
      params={occurrence ? { date: occurrence.date } : undefined}
    />
  );
}

function ContractResult({ result, record: contract }) {
  const { label, tone } = useContractStatus(contract);
  const describeEnd = useEndDescriber();

  return (
    <ResultRow
      result={result}
      leading={<IconCircle icon={FileText} tone={tone} />}
      title={contract.title}
      names={[useClientName(contract)]}
      facts={[describeEnd(contract)]}
      trailing={<Badge label={label} tone={tone} />}
    />
  );
}

function TransactionResult({ result, record: transaction }) {
  const { formatMoney } = useFormatters();
  const formatDay = useDayFormatter();
  const { width, fontScale } = useWindowDimensions();
  const { amount, currency } = transaction;
  const isIncome = transaction.type === 'income';
  const [icon, tone] = isIncome ? [ArrowDownLeft, 'success'] : [ArrowUpRight, 'neutral'];
  const amountText = formatMoney(isIncome ? amount : `-${amount}`, currency, { signed: true });
  const fitsBeside = amountText.length * DIGIT_WIDTH * fontScale < width * MAX_AMOUNT_FRACTION;
  const amountLabel = (
    <Text weight="bold" color={isIncome ? 'success' : 'text'} isTabular>
      {amountText}
    </Text>
  );

  return (
    <ResultRow
      result={result}
      leading={<IconCircle icon={icon} tone={tone} />}
      title={transaction.category}
      names={[useClientName(transaction)]}
      facts={[!fitsBeside && amountText, formatDay(transaction.date)]}
      trailing={fitsBeside ? amountLabel : undefined}
    />
  );
}

function ConversationResult({ result, record: conversation }) {
  const { t } = useTranslation();
  const { name, client } = useCorrespondent(conversation);

  return (
    <ResultRow
      result={result}
      leading={<Avatar name={name} />}
      title={name}
      names={[client?.name]}
      facts={[describeLatestMessage(conversation.latestMessage, t)]}
    />
  );
}

const COMPONENTS_BY_TYPE = {
  clients: ClientResult,
  contacts: ContactResult,
  projects: ProjectResult,
  tasks: TaskResult,
  events: EventResult,
  contracts: ContractResult,
  transactions: TransactionResult,
  conversations: ConversationResult,
};

/** The row of one match. `query` comes from `parseQuery`. */
export const RecordResult = memo(function RecordResult({ type, id, query, onOpen }) {
  const record = useRecord(type, id);
  const Component = COMPONENTS_BY_TYPE[type];
  return record && <Component record={record} result={{ type, record, query, onOpen }} />;
});
