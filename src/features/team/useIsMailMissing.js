import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../../sync/RuntimeContext';

/** Returns true once the server has said that it cannot send mail. */
export function useIsMailMissing() {
  const { api } = useRuntime();
  const { data } = useQuery({
    queryKey: ['mailStatus'],
    queryFn: ({ signal }) => api.request('GET', '/mail/status', { signal }),
    retry: false,
  });
  return data?.isConfigured === false;
}
