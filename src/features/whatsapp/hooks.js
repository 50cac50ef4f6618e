import { useQuery } from '@tanstack/react-query';

import { useTeam } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';

const QUERY_KEY = ['whatsappConnection'];
const WEBHOOK_POLL_INTERVAL_MS = 4_000;
// Connecting waits for two requests from the server to WhatsApp.
const CONNECT_TIMEOUT_MS = 60_000;

/** The owner's view of the connection. It is polled until WhatsApp has reached the webhook. */
export function useConnectionQuery() {
  const { api } = useRuntime();
  const { whatsappStatus } = useTeam();

  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => api.request('GET', '/team/whatsapp', { signal }),
    enabled: whatsappStatus !== 'disconnected',
    // Fails at once without a connection, so that the screen offers Retry.
    networkMode: 'always',
    retry: false,
    refetchInterval: ({ state }) =>
      state.data && !state.data.webhookVerifiedAt ? WEBHOOK_POLL_INTERVAL_MS : false,
  });
}

/** Each action also syncs, because the screens follow the status in the team's record. */
export function useConnectionActions() {
  const { api, sync, queryClient } = useRuntime();

  return {
    async connect(credentials) {
      const options = { body: credentials, timeoutMs: CONNECT_TIMEOUT_MS };
      queryClient.setQueryData(QUERY_KEY, await api.request('PUT', '/team/whatsapp', options));
      await sync.run();
    },
    async disconnect() {
      await api.request('DELETE', '/team/whatsapp');
      await sync.run();
      queryClient.removeQueries({ queryKey: QUERY_KEY });
    },
  };
}
