import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormatters, useToday } from '../../settings/hooks';
import { useRecordGroup } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { TASKS_BY_PROJECT } from './taskIndexes';
import { getProgress, isTaskOverdue } from './taskRules';

const NO_BREAK_SPACE = '\u00A0';

/** Returns a project's `tasks`, and the figures and text that describe its progress. */
export function useProjectSummary(project) {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const today = useToday();
  const tasks = useRecordGroup(TASKS_BY_PROJECT, project.id);
  const overdueCount = useStore(useRuntime().clock.store, (time) =>
    project.status === 'archived' ? 0 : tasks.filter((task) => isTaskOverdue(task, time)).length,
  );
  const { doneCount, totalCount, percent } = getProgress(tasks);

  function describeState() {
    if (project.status !== 'active') return t(`projects:summary.${project.status}`);
    if (!project.dueDate) return null;
    const date = formatDate(project.dueDate, 'short', today);
    return project.dueDate < today
      ? t('projects:summary.wasDue', { date })
      : t('projects:summary.due', { date });
  }

  // A narrow card then wraps at the separator, not inside the date.
  const stateText = describeState()?.replaceAll(' ', NO_BREAK_SPACE);
  const countText = t('projects:summary.tasks', { count: totalCount, doneCount });
  return {
    tasks,
    overdueCount,
    percent,
    percentText: formatPercent(percent),
    summaryText: [countText, stateText].filter(Boolean).join(' · '),
  };
}
