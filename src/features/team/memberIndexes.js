import { normalizeText } from '../../lib/text';
import { defineSortedIndex } from '../../sync/indexes';

export const MEMBERS_BY_NAME = defineSortedIndex({
  type: 'members',
  getSortKey: (member) => normalizeText(member.name),
});
