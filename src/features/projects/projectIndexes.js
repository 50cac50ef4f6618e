import { cacheByRecord } from '../../lib/cacheByRecord';
import { normalizeText, splitQuery } from '../../lib/text';
import { defineGroupIndex, defineSortedIndex } from '../../sync/indexes';
import { NO_DUE_DATE } from './taskRules';

export const PROJECT_STATUSES = ['active', 'done', 'archived'];

const getNormalizedName = cacheByRecord((project) => normalizeText(project.name));

/** Active projects come first, by due date. The others follow by name. */
function getProjectSortKey(project) {
  const dueDate = project.status === 'active' ? (project.dueDate ?? NO_DUE_DATE) : '';
  return `${PROJECT_STATUSES.indexOf(project.status)}${dueDate}${getNormalizedName(project)}`;
}

/** One sorted index for each status. */
export const PROJECTS_BY_STATUS = Object.fromEntries(
  PROJECT_STATUSES.map((status) => [
    status,
    defineSortedIndex({
      type: 'projects',
      filter: (project) => project.status === status,
      getSortKey: getProjectSortKey,
    }),
  ]),
);

export const PROJECTS_BY_CLIENT = defineGroupIndex({
  type: 'projects',
  getKey: (project) => project.clientId,
});

export function sortProjects(projects) {
  return [...projects].sort((first, second) =>
    getProjectSortKey(first) < getProjectSortKey(second) ? -1 : 1,
  );
}

/** Lists the projects that can take a task, and whose name holds every word of `query`. */
export function listSelectableProjects(records, query) {
  const words = splitQuery(query);
  return [PROJECTS_BY_STATUS.active, PROJECTS_BY_STATUS.done]
    .flatMap((index) => records.getSorted(index))
    .filter((project) => words.every((word) => getNormalizedName(project).includes(word)));
}
