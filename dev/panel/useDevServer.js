import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { create } from 'axios';

const POLL_INTERVAL_MS = 1000;

const queryClient = new QueryClient();

/**
 * Polls the development server's state and outbox, and sends it commands.
 * @param {string} apiUrl
 * @returns {{
 *   state: object | undefined,
 *   error: Error | null,
 *   selectScenario: (scenario: string) => void,
 *   advanceClock: (seconds: number) => void,
 * }}
 */
export function useDevServer(apiUrl) {
  const client = create({ baseURL: `${apiUrl}/dev` });

  async function fetchState() {
    const [state, outbox] = await Promise.all([client.get('/state'), client.get('/outbox')]);
    return { ...state.data, pushMessages: outbox.data.pushMessages };
  }

  const stateQuery = useQuery(
    {
      queryKey: ['devState', apiUrl],
      queryFn: fetchState,
      refetchInterval: POLL_INTERVAL_MS,
      retry: false,
      networkMode: 'always',
    },
    queryClient,
  );
  const command = useMutation(
    {
      mutationFn: (request) => client.request(request),
      onSuccess: () => stateQuery.refetch(),
      networkMode: 'always',
    },
    queryClient,
  );

  return {
    state: stateQuery.data,
    error: stateQuery.error ?? command.error,
    selectScenario: (scenario) =>
      command.mutate({ method: 'PUT', url: '/scenario', data: { scenario } }),
    advanceClock: (seconds) =>
      command.mutate({ method: 'POST', url: '/clock/advance', data: { seconds } }),
  };
}
