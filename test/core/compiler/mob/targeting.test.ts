import { compileTestEntity } from './compileTestMob';

it.each([
    ['peaceful', ['minecraft:behavior.panic']],
    ['neutral', ['minecraft:behavior.hurt_by_target']],
    ['tameable', ['minecraft:behavior.hurt_by_target']],
    ['hostile', ['minecraft:behavior.hurt_by_target', 'minecraft:behavior.nearest_attackable_target']],
])('gives a %s mob the goals %j', (behavior, expectedGoals) => {
    const { components } = compileTestEntity({ behavior });

    expect(Object.keys(components).filter((name) => /panic|target/.test(name))).toEqual(expectedGoals);
});

it('adds a hostile mob to the monster family', () => {
    const { components } = compileTestEntity({ behavior: 'hostile' });

    expect(components['minecraft:type_family']).toEqual({ family: ['ns_rex', 'mob', 'monster'] });
});

describe('a tameable mob', () => {
    it('accepts its tame item', () => {
        const tameItem = { source: 'vanilla', id: 'minecraft:apple' };

        const { components } = compileTestEntity({ behavior: 'tameable', tameItem });

        expect(components['minecraft:tameable'].tame_items).toEqual(['minecraft:apple']);
    });

    it('approaches a player who holds its tame item', () => {
        const { components } = compileTestEntity({ behavior: 'tameable' });

        expect(components['minecraft:behavior.tempt'].items).toEqual(['minecraft:bone']);
    });

    it.each([
        [3, true],
        [0, false],
    ])("with attackDamage %d joins its owner's fights: %s", (attackDamage, expectedResult) => {
        const entity = compileTestEntity({ behavior: 'tameable', attackDamage });

        expect('minecraft:behavior.owner_hurt_target' in entity.component_groups['ns:tamed']).toBe(expectedResult);
    });

    it('swaps the wild group for the tamed group when tamed', () => {
        expect(compileTestEntity({ behavior: 'tameable' }).events['ns:on_tame']).toEqual({
            remove: { component_groups: ['ns:wild'] },
            add: { component_groups: ['ns:tamed'] },
        });
    });

    it('heals a fifth of its health for each tame item once tamed', () => {
        const tameItem = { source: 'vanilla', id: 'minecraft:apple' };

        const entity = compileTestEntity({ behavior: 'tameable', healthHearts: 20, tameItem });

        expect(entity.component_groups['ns:tamed']['minecraft:healable']).toEqual({
            items: [{ item: 'minecraft:apple', heal_amount: 8 }],
        });
    });

    it.each(['persistent', 'sittable', 'behavior.follow_owner'])('gains %s when tamed', (name) => {
        const entity = compileTestEntity({ behavior: 'tameable' });

        expect(entity.component_groups['ns:tamed'][`minecraft:${name}`]).toBeDefined();
    });
});
