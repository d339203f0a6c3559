import { MOB_BASE_IDS } from '@/core/catalog/mobs/mobBases';
import { mobSchema } from '@/core/mod/mob/mobSchema';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createSampleContext } from '@/dev/samples/sampleMod';
import { listUvFaults } from '@/test/core/model/listUvFaults';

describe.each(MOB_BASE_IDS)('the %s base', (baseId) => {
    const mob = createPaintedMob(baseId, createSampleContext(baseId));

    it('creates a mob that the schema accepts', () => {
        expect(mobSchema.safeParse(mob).error).toBeUndefined();
    });

    it('gives every face its own region of the texture', () => {
        expect(listUvFaults(mob.model)).toEqual([]);
    });

    it('has one root part', () => {
        expect(mob.model.parts.filter(({ parentId }) => parentId === null)).toHaveLength(1);
    });

    it('has unique part ids', () => {
        const partIds = mob.model.parts.map(({ id }) => id);

        expect(partIds).toEqual([...new Set(partIds)]);
    });
});
