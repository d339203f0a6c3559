import { uniqBy } from 'es-toolkit/array/uniqBy';

import { PART_TYPES, type Part } from '@/core/model/modelSchema';
import { listPairIds } from '@/core/model/partTree';
import type { Translate } from '@/core/text/message';

/** One line of the part list: a single part, or both halves of a pair. */
export type PartEntry = { partIds: string[]; name: string };

/** Lists the parts by type. Entries are numbered where a type has several. */
export function listPartEntries(parts: Part[], translate: Translate): PartEntry[] {
    const listedParts = uniqBy(parts, (part) => listPairIds(part).sort().join());
    return PART_TYPES.flatMap((type) => {
        const typeParts = listedParts.filter((part) => part.type === type);
        return typeParts.map((part, index) => {
            const name = translate(`partType.${type}.${part.mirrorPartId === null ? 'single' : 'pair'}`);
            return {
                partIds: listPairIds(part),
                name: typeParts.length > 1 ? translate('creature.numberedPart', { name, number: index + 1 }) : name,
            };
        });
    });
}

export function getPartName(entries: PartEntry[], partId: string): string {
    const entry = entries.find(({ partIds }) => partIds.includes(partId));
    if (!entry) throw new Error(`partId must be in one of the entries, got ${partId}`);
    return entry.name;
}
