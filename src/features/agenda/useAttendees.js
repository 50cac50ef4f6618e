import { useSortedRecords } from '../../sync/hooks';
import { MEMBERS_BY_NAME } from '../team/memberIndexes';

/** Returns the members that `attendeeUids` names, by name. */
export function useAttendees(attendeeUids) {
  return useSortedRecords(MEMBERS_BY_NAME).filter(({ uid }) => attendeeUids.includes(uid));
}
