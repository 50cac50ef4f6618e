import { useCurrentMember, useSession } from '../../sync/hooks';

/** Returns the email of the account on this phone, or null. It follows a change of email. */
export function useAccountEmail() {
  const signInEmail = useSession((session) => session.email);
  return useCurrentMember()?.email ?? signInEmail;
}
