import type { MessageId } from '@/core/text/message';

import type { ElementProblem } from './problem';

type NameOf<Id, Suffix extends string> = Id extends `problem.${infer Name}.${Suffix}` ? Name : never;

/** A name for which the messages `problem.<name>.title` and `problem.<name>.detail` both exist. */
type ProblemName = NameOf<MessageId, 'title'> & NameOf<MessageId, 'detail'>;

export function createError(name: ProblemName, field: string): ElementProblem {
    return { severity: 'error', field, titleId: `problem.${name}.title`, detailId: `problem.${name}.detail` };
}

export function createWarning(name: ProblemName, field: string): ElementProblem {
    return { ...createError(name, field), severity: 'warning' };
}
