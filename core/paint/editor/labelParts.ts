import type { Part } from '@/core/model/modelSchema';
import type { Translate } from '@/core/text/message';

export type LabeledPart = { part: Part; label: string };

/** Names each part by its type and side, and numbers the parts that would otherwise share a name. */
export function labelParts(parts: Part[], translate: Translate): LabeledPart[] {
    const names = parts.map((part) => translate(`paint.part.${part.type}`, { side: getSide(part) }));
    return parts.map((part, index) => {
        const name = names[index];
        const isUnique = names.indexOf(name) === names.lastIndexOf(name);
        const number = names.slice(0, index + 1).filter((otherName) => otherName === name).length;
        return { part, label: isUnique ? name : translate('paint.part.numbered', { name, number }) };
    });
}

function getSide({ origin, size }: Part): 'left' | 'right' | 'center' {
    const centerX = origin[0] + size[0] / 2;
    if (Math.abs(centerX) < 1) return 'center';
    return centerX < 0 ? 'right' : 'left';
}
