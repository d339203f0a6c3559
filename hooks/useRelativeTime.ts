import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useLocale } from '@/context/LocaleContext';
import { selectTimeUnit } from '@/core/text/selectTimeUnit';
import { getRelativeTimeFormat } from '@/i18n/getRelativeTimeFormat';

import { useTranslate } from './useTranslate';

const UPDATE_INTERVAL_MS = 30_000;

/** Formats a past ISO 8601 `timestamp` as "2 minutes ago", and keeps it current while the screen has focus. */
export function useRelativeTime(timestamp: string): string {
    const translate = useTranslate();
    const locale = useLocale();
    const [nowMs, setNowMs] = useState(Date.now);

    useFocusEffect(
        useCallback(() => {
            setNowMs(Date.now());
            const interval = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
            return () => clearInterval(interval);
        }, []),
    );

    const elapsed = selectTimeUnit(nowMs - Date.parse(timestamp));
    if (!elapsed) return translate('time.justNow');
    return getRelativeTimeFormat(locale).format(-elapsed.count, elapsed.unit);
}
