import { useCallback, useEffect, useState } from 'react';

import { readStoredValue, writeStoredValue } from '../../lib/storedValue';
import { normalizeText } from '../../lib/text';
import { useRuntime } from '../../sync/RuntimeContext';

const STORAGE_KEY = 'recentSearches';
const MAX_RECENT_SEARCHES = 6;

/** The account's latest queries on this phone: `{ queries, addQuery, clearQueries }`. */
export function useRecentSearches() {
  const { accountStorage, services } = useRuntime();
  const { captureError } = services.crashReports;
  const [queries, setQueries] = useState([]);

  useEffect(() => {
    readStoredValue(accountStorage, STORAGE_KEY).then(
      (storedQueries) => storedQueries && setQueries(storedQueries),
      captureError,
    );
  }, [accountStorage, captureError]);

  const saveQueries = useCallback(
    (newQueries) => {
      setQueries(newQueries);
      writeStoredValue(accountStorage, STORAGE_KEY, newQueries).catch(captureError);
    },
    [accountStorage, captureError],
  );

  const addQuery = useCallback(
    (query) => {
      const otherQueries = queries.filter((other) => normalizeText(other) !== normalizeText(query));
      saveQueries([query, ...otherQueries].slice(0, MAX_RECENT_SEARCHES));
    },
    [queries, saveQueries],
  );

  return { queries, addQuery, clearQueries: () => saveQueries([]) };
}
