import type { Edit } from '@/core/mod/modEdit';
import type { Mod } from '@/core/mod/modSchema';
import type { Reference } from '@/core/mod/reference';
import type { MessageId, MessageValues } from '@/core/text/message';

export type Problem = {
    /** An error blocks Play and Share; a warning does not. */
    severity: 'error' | 'warning';
    /** Null for a problem of the mod itself. */
    elementId: string | null;
    /** The dotted path of the field to open and highlight, such as `skin` or `drops.2`. */
    field: string;
    titleId: MessageId;
    detailId: MessageId;
    /** Values for all of the problem's messages. `name`, the element's display name, is always available. */
    values?: MessageValues;
    /** The item that the problem is about, which Check pictures. The detail gets its name as `itemName`. */
    item?: Reference;
    fix?: { labelId: MessageId; edit: Edit<Mod> };
};

/** What the rules of one element return; `checkMod` adds the element's id and name. */
export type ElementProblem = Omit<Problem, 'elementId'>;

export function isError(problem: Problem): boolean {
    return problem.severity === 'error';
}
