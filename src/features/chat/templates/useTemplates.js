import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '../../../sync/RuntimeContext';

const STALE_TIME_MS = 60_000;

/** The query of the team's approved templates. */
export function useTemplates() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['whatsAppTemplates'],
    queryFn: async () => (await api.request('GET', '/team/whatsapp/templates')).items,
    staleTime: STALE_TIME_MS,
    networkMode: 'always',
    retry: false,
  });
}
