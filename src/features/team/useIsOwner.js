import { useSession, useTeam } from '../../sync/hooks';

export function useIsOwner() {
  const uid = useSession((session) => session.uid);
  return useTeam()?.ownerId === uid;
}
