import { useCallback } from 'react';
import { useIntl } from 'react-intl';

import type { Translate } from '@/core/text/message';

export function useTranslate(): Translate {
    const intl = useIntl();
    return useCallback((id, values) => intl.formatMessage({ id }, values), [intl]);
}
