import { useEffect, useMemo, useState } from 'react';

import limits from '../../../api/limits.json';

const INITIAL_NEWER_COUNT = 2;
const NEWER_STEP_COUNT = 20;

/**
 * Opens a conversation at the message `messageId`, if one is given. A list cannot scroll to a row
 * that it has not measured, so the newer rows are left out of `shownRows` until they are asked for.
 * The second parameter is the result of useMessages.
 */
export function useLinkedMessage(messageId, { rows, hasOlder, query, olderPage }) {
  const [newerCount, setNewerCount] = useState(messageId ? INITIAL_NEWER_COUNT : Infinity);
  const isActive = newerCount !== Infinity;
  const index = isActive ? rows.findIndex(({ message }) => message.id === messageId) : -1;
  const isSeeking =
    isActive && index === -1 && (query.isFetching || hasOlder) && !olderPage.isError;
  const hiddenCount = Math.max(index - newerCount, 0);
  const shownRows = useMemo(() => rows.slice(hiddenCount), [rows, hiddenCount]);

  const isSending = rows[0]?.message.isLocal && rows[0].message.status === 'sending';
  if (isActive && (isSending || (!isSeeking && hiddenCount === 0))) setNewerCount(Infinity);

  const { mutate: loadOlderPage, isPending } = olderPage;
  useEffect(() => {
    if (isSeeking && hasOlder && !isPending) loadOlderPage(limits.messagePageMax);
  }, [isSeeking, hasOlder, isPending, rows, loadOlderPage]);

  return {
    shownRows,
    isSeeking,
    hasNewer: hiddenCount > 0,
    showNewer: () => setNewerCount(newerCount + NEWER_STEP_COUNT),
    showLatest: () => setNewerCount(Infinity),
  };
}
