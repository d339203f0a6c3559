import { createVanillaDrop } from '@/core/catalog/mobs/mobBase';
import { createCompileContext } from '@/core/compiler/compileContext';
import { compileMob } from '@/core/compiler/mob/compileMob';
import { isMob } from '@/core/mod/mob/isMob';

import { compileTestEntity, compileTestMob, createTestMobInput } from './compileTestMob';

function createMobWithContext() {
    const input = createTestMobInput();
    return { mob: input.mod.elements.find(isMob), context: createCompileContext(input) };
}

function compileLootPools(drops) {
    return compileTestMob({ drops }).behaviorPack.readJson('loot_tables/ns/rex.json').pools;
}

it.each([
    [0.5, 1],
    [10, 20],
    [500, 1000],
])('converts %d hearts to %d health', (healthHearts, health) => {
    expect(compileTestEntity({ healthHearts }).components['minecraft:health']).toEqual({ value: health, max: health });
});

it('rewards the killer of a 10-heart mob with 5 experience points', () => {
    const { components } = compileTestEntity({ healthHearts: 10 });

    expect(components['minecraft:experience_reward']).toEqual({ on_death: 'query.last_hit_by_player ? 5 : 0' });
});

it('writes the scale', () => {
    expect(compileTestEntity({ scale: 2.5 }).components['minecraft:scale']).toEqual({ value: 2.5 });
});

it.each([
    [{}, ['minecraft:hurt_on_condition']],
    [{ burnsInDaylight: true }, ['minecraft:hurt_on_condition', 'minecraft:burns_in_daylight']],
    [{ burnsInDaylight: true, isFireImmune: true }, ['minecraft:fire_immune']],
])('gives %j the fire components %j', (overrides, expectedNames) => {
    const { components } = compileTestEntity(overrides);

    expect(Object.keys(components).filter((name) => /fire|burns|hurt_on/.test(name))).toEqual(expectedNames);
});

it('names the mob and its spawn egg', () => {
    expect(compileTestMob().resourcePack.readText('texts/en_US.lang')).toBe(
        'entity.ns:rex.name=Rex\nitem.spawn_egg.entity.ns:rex.name=Rex\n',
    );
});

it('tells the rider of a mount how to get off', () => {
    const { resourcePack } = compileTestMob({ isRideable: true });

    expect(resourcePack.readText('texts/en_US.lang')).toContain('action.hint.exit.ns:rex=Sneak to get off\n');
});

it("colours the spawn egg with the skin's colours", () => {
    const { mob, context } = createMobWithContext();
    const skin = { ...mob.skin, primaryColor: '#112233', secondaryColor: '#445566' };

    const { resourceFiles } = compileMob({ ...mob, skin }, context);

    const { description } = resourceFiles['entity/ns_rex.json']['minecraft:client_entity'];
    expect(description.spawn_egg).toEqual({ base_color: '#112233', overlay_color: '#445566' });
});

it("merges extra fragments over the mob's own", () => {
    const { mob, context } = createMobWithContext();

    const { behaviorFiles } = compileMob(mob, context, [{ components: { 'minecraft:attack': { damage: 50 } } }]);

    const { components } = behaviorFiles['entities/ns_rex.json']['minecraft:entity'];
    expect(components['minecraft:attack']).toEqual({ damage: 50 });
});

describe('loot', () => {
    it('links the entity to its table', () => {
        const { components } = compileTestEntity({ drops: [createVanillaDrop('bone', 1, 1)] });

        expect(components['minecraft:loot']).toEqual({ table: 'loot_tables/ns/rex.json' });
    });

    it('writes the item, the count range and the chance', () => {
        expect(compileLootPools([createVanillaDrop('diamond', 1, 3, 25)])).toEqual([
            {
                rolls: 1,
                conditions: [{ condition: 'random_chance', chance: 0.25 }],
                entries: [
                    {
                        type: 'item',
                        name: 'minecraft:diamond',
                        weight: 1,
                        functions: [{ function: 'set_count', count: { min: 1, max: 3 } }],
                    },
                ],
            },
        ]);
    });

    it('gives each drop its own pool', () => {
        expect(compileLootPools([createVanillaDrop('bone', 1, 1), createVanillaDrop('apple', 0, 2)])).toHaveLength(2);
    });

    it('omits the condition at a chance of 100 %', () => {
        expect(compileLootPools([createVanillaDrop('bone', 1, 1, 100)])[0].conditions).toBeUndefined();
    });

    it('omits the table when nothing can drop', () => {
        const { components } = compileTestEntity({ drops: [createVanillaDrop('bone', 0, 0)] });

        expect(components['minecraft:loot']).toBeUndefined();
    });
});

it.each([
    [1, undefined],
    [2, true],
])('gives a zombie of scale %d breathes_solids: %s', (scale, expected) => {
    expect(compileTestEntity({ scale }).components['minecraft:breathable'].breathes_solids).toBe(expected);
});
