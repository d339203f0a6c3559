import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';

import { Badge } from '@/components/ui/Badge';
import type { ModStatus } from '@/core/mod/modSchema';
import { useTranslate } from '@/hooks/useTranslate';

const STATUS_STYLES = {
    draft: { icon: Pencil, tone: 'neutral' },
    problems: { icon: CircleAlert, tone: 'error' },
    ready: { icon: Check, tone: 'success' },
} as const;

export function StatusBadge({ status }: { status: ModStatus }) {
    const translate = useTranslate();
    return <Badge label={translate(`modStatus.${status}`)} {...STATUS_STYLES[status]} />;
}
