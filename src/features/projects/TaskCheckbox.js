import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useSetStatus } from './useSetStatus';

const CHECKED_STATES = { todo: false, doing: 'mixed', done: true };

const CIRCLE_CLASSES = {
  todo: 'border-input-outline bg-transparent',
  doing: 'border-accent-text bg-transparent',
  done: 'border-accent bg-accent',
};

/** Completes or reopens a task. The circle is half full while the task is in progress. */
export function TaskCheckbox({ task }) {
  const { t } = useTranslation();
  const setStatus = useSetStatus('tasks');
  const { status } = task;

  return (
    <Touchable
      role="checkbox"
      aria-label={t('projects:task.complete', { title: task.title })}
      aria-checked={CHECKED_STATES[status]}
      onPress={() => setStatus(task, status === 'done' ? 'todo' : 'done')}
      className="h-11 w-11 items-center justify-center"
    >
      <View
        className={`h-6 w-6 items-center justify-center overflow-hidden rounded-full border-[1.5px] ${CIRCLE_CLASSES[status]}`}
      >
        {status === 'doing' && <View className="h-full w-1/2 self-start bg-accent-text" />}
        {status === 'done' && <Icon icon={Check} color="onAccent" size={14} strokeWidth={3} />}
      </View>
    </Touchable>
  );
}
