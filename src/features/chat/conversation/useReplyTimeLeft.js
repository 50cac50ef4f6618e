import { useEffect, useState } from 'react';

import { useNow } from '../../../settings/hooks';
import { getReplyTimeLeft } from '../replyWindow';

/** Returns `getReplyTimeLeft`. It changes every minute, and at the instant the window closes. */
export function useReplyTimeLeft({ lastIncomingAt }) {
  const now = useNow();
  const [expiredIncomingAt, setExpiredIncomingAt] = useState(null);

  useEffect(() => {
    const delayMs = getReplyTimeLeft({ lastIncomingAt }, Date.now());
    const timeoutId = setTimeout(() => setExpiredIncomingAt(lastIncomingAt), delayMs);
    return () => clearTimeout(timeoutId);
  }, [lastIncomingAt]);

  return expiredIncomingAt === lastIncomingAt ? 0 : getReplyTimeLeft({ lastIncomingAt }, now);
}
