import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import limits from '../../api/limits.json';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextInput } from '../../components/TextInput';
import { useGuardedAction } from '../../components/useGuardedAction';
import { openNewRecordForm } from '../../navigation/navigation';
import { useRuntime } from '../../sync/RuntimeContext';

/** Adds a task by its title alone, and keeps the keyboard open for the next one. */
export function QuickAddRow({ projectId }) {
  const { t } = useTranslation();
  const { mutations } = useRuntime();
  const runGuarded = useGuardedAction();
  const [text, setText] = useState('');
  const title = text.trim();
  useDiscardGuard(title !== '');

  async function addTask() {
    if (!title) return;
    setText('');
    const fields = { projectId, title };
    if (!(await runGuarded(() => mutations.createRecord('tasks', fields)))) setText(title);
  }

  function openFullForm() {
    setText('');
    openNewRecordForm('tasks', { projectId, title });
  }

  return (
    <View className="flex-row items-center pl-[18px] pr-2">
      <Icon icon={Plus} color="textMuted" />
      <TextInput
        aria-label={t('projects:addTask')}
        placeholder={t('projects:addTask')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addTask}
        submitBehavior={title ? 'submit' : 'blurAndSubmit'}
        returnKeyType="done"
        maxLength={limits.nameMaxLength}
        className="min-h-14 flex-1 px-3.5"
      />
      <IconButton
        icon={SlidersHorizontal}
        tone="plain"
        label={t('projects:addTaskWithDetails')}
        onPress={openFullForm}
      />
      {title !== '' && (
        <IconButton icon={Plus} tone="accent" label={t('common:actions.add')} onPress={addTask} />
      )}
    </View>
  );
}
