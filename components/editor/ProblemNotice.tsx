import { Notice } from '@/components/ui/Notice';
import type { Problem } from '@/core/check/problem';

import { useProblemDetail } from './useProblemDetail';

export function ProblemNotice({ problem }: { problem: Problem }) {
    return <Notice tone={problem.severity} text={useProblemDetail(problem)} />;
}
