import type { MessageId } from './message';

/** Messages that compare a value to something familiar, each with the lowest value it covers, in ascending order. */
export type ComparisonScale = [minValue: number, messageId: MessageId][];

export function findComparison(scale: ComparisonScale, value: number): MessageId {
    const [, messageId] = scale.findLast(([minValue]) => value >= minValue) ?? scale[0];
    return messageId;
}
