import { Notice } from '@/components/ui/Notice';
import type { Problem } from '@/core/check/problem';
import { useTranslate } from '@/hooks/useTranslate';

export function ProblemNotices({ problems }: { problems: Problem[] }) {
    const translate = useTranslate();
    return problems.map(({ field, severity, detailId, values }) => (
        <Notice key={`${field} ${detailId}`} tone={severity} text={translate(detailId, values)} />
    ));
}
