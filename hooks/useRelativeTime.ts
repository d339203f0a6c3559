import { useEffect, useState } from 'react';
import { useIntl } from 'react-intl';

import { selectTimeUnit } from '@/core/text/selectTimeUnit';

const UPDATE_INTERVAL_MS = 30_000;

/** Formats a past ISO 8601 `timestamp` as "2 minutes ago", and keeps it current. */
export function useRelativeTime(timestamp: string): string {
    const intl = useIntl();
    const [nowMs, setNowMs] = useState(Date.now);

    useEffect(() => {
        const interval = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
        return () => clearInterval(interval);
    }, []);

    const elapsed = selectTimeUnit(nowMs - Date.parse(timestamp));
    if (!elapsed) return intl.formatMessage({ id: 'time.justNow' });
    return intl.formatRelativeTime(-elapsed.count, elapsed.unit, { numeric: 'auto' });
}
