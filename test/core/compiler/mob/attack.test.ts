import { createTestPart } from '@/test/core/model/createTestPart';

import { compileTestEntity, compileTestMob, createTestModel } from './compileTestMob';

function compileProjectileImpact(overrides) {
    const file = compileTestMob(overrides).behaviorPack.readJson('entities/ns_rex_projectile.json');
    return file['minecraft:entity'].components['minecraft:projectile'].on_hit.impact_damage;
}

function compileExplosion(overrides) {
    const entity = compileTestEntity({ attackStyle: 'explode', ...overrides });
    return entity.component_groups['ns:exploding']['minecraft:explode'];
}

it.each([0, 100])('attacks in melee with damage %d', (damage) => {
    expect(compileTestEntity({ attackDamage: damage }).components).toMatchObject({
        'minecraft:attack': { damage },
        'minecraft:behavior.melee_box_attack': { priority: 4 },
    });
});

it.each(['melee', 'arrow', 'explode'])('gives a peaceful mob no %s attack', (attackStyle) => {
    const { components } = compileTestEntity({ behavior: 'peaceful', attackStyle });

    expect(Object.keys(components).filter((name) => /attack|shooter|target/.test(name))).toEqual([]);
});

describe('a ranged attack', () => {
    it("shoots the mob's own projectile", () => {
        const { components } = compileTestEntity({ attackStyle: 'arrow' });

        expect(components['minecraft:shooter']).toEqual({ def: 'ns:rex_projectile' });
    });

    it.each(['arrow', 'fireball', 'snowball'])('applies the damage to the %s', (attackStyle) => {
        expect(compileProjectileImpact({ attackStyle, attackDamage: 17 }).damage).toBe(17);
    });

    it('ignites the target of a fireball', () => {
        expect(compileProjectileImpact({ attackStyle: 'fireball' }).catch_fire).toBe(true);
    });

    it('exports no projectile for a peaceful mob', () => {
        const { behaviorPack } = compileTestMob({ behavior: 'peaceful', attackStyle: 'arrow' });

        expect(behaviorPack.paths).not.toContain('entities/ns_rex_projectile.json');
    });
});

describe('an explosion', () => {
    it.each([
        [0, 1],
        [3, 3],
        [24, 6],
        [100, 9.65],
    ])('converts damage %d to power %d', (attackDamage, expectedPower) => {
        expect(compileExplosion({ attackDamage }).power).toBe(expectedPower);
    });

    it('is harmless at damage 0', () => {
        expect(compileExplosion({ attackDamage: 0 }).damage_scaling).toBe(0);
    });

    it('spares blocks by default', () => {
        expect(compileExplosion({}).breaks_blocks).toBe(false);
    });

    it('breaks blocks when explosionBreaksBlocks is set', () => {
        expect(compileExplosion({ explosionBreaksBlocks: true }).breaks_blocks).toBe(true);
    });

    it('lights the fuse outside the body of a mob that is 12 blocks wide', () => {
        const model = createTestModel([createTestPart({ size: [32, 32, 32] })]);

        const { components } = compileTestEntity({ attackStyle: 'explode', model, scale: 6 });

        expect(components['minecraft:target_nearby_sensor'].inside_range).toBe(7.5);
    });
});
