import { compileTestEntity } from './compileTestMob';

function listComponentNames(overrides, pattern) {
    return Object.keys(compileTestEntity(overrides).components)
        .filter((name) => pattern.test(name))
        .sort();
}

describe('speed', () => {
    it.each([
        [0.1, 0.0481],
        [1, 0.1521],
        [2.3, 0.2307],
        [4.3, 0.3155],
        [10, 0.4811],
        [20, 0.6804],
    ])('converts a walking speed of %d blocks/s to movement %d', (speedBps, value) => {
        expect(compileTestEntity({ speedBps }).components['minecraft:movement']).toEqual({ value });
    });

    it('converts a flying speed linearly', () => {
        const { components } = compileTestEntity({ canFly: true, speedBps: 10 });

        expect(components['minecraft:flying_speed']).toEqual({ value: 0.5 });
    });

    it('converts a swimming speed by its square root', () => {
        const { components } = compileTestEntity({ locomotion: 'swim', speedBps: 4 });

        expect(components['minecraft:underwater_movement']).toEqual({ value: 0.134 });
    });

    it.each([
        [0.1, 0.0023],
        [4, 0.0926],
        [20, 0.463],
    ])("converts a ground mount's %d blocks/s to movement %d", (speedBps, value) => {
        expect(compileTestEntity({ speedBps, isRideable: true }).components['minecraft:movement']).toEqual({ value });
    });

    it.each([
        ['random_stroll', {}, 2],
        ['random_swim', { locomotion: 'swim' }, 2],
        ['melee_box_attack', { attackStyle: 'melee' }, 2],
        ['ranged_attack', { attackStyle: 'arrow' }, 2],
        ['melee_attack', { attackStyle: 'explode' }, 2],
        ['panic', { behavior: 'peaceful' }, 2.5],
    ])("restores an unridden ground mount's speed in %s", (goal, overrides, expectedMultiplier) => {
        const { components } = compileTestEntity({ speedBps: 10.8, isRideable: true, ...overrides });

        expect(components[`minecraft:behavior.${goal}`].speed_multiplier).toBe(expectedMultiplier);
    });

    it('gives a flying mount one speed with a rider and one without', () => {
        expect(compileTestEntity({ speedBps: 14.5, canFly: true, isRideable: true }).component_groups).toEqual({
            'ns:ridden': { 'minecraft:flying_speed': { value: 0.1 } },
            'ns:unridden': { 'minecraft:flying_speed': { value: 0.725 } },
        });
    });
});

describe('speed 0', () => {
    it.each([false, true])('pins movement to 0 when isRideable is %s', (isRideable) => {
        const { components } = compileTestEntity({ speedBps: 0, isRideable });

        expect(components['minecraft:movement']).toEqual({ value: 0, max: 0 });
    });

    it("overrides the game's default flying speed", () => {
        const { components } = compileTestEntity({ speedBps: 0, canFly: true });

        expect(components['minecraft:flying_speed']).toEqual({ value: 0 });
    });

    it.each([{ locomotion: 'walk' }, { locomotion: 'swim' }, { canFly: true }])(
        'does not wander with %j',
        (overrides) => {
            expect(listComponentNames({ speedBps: 0, ...overrides }, /random_(stroll|swim|hover)/)).toEqual([]);
        },
    );

    it('keeps the navigation that a turret needs to shoot', () => {
        expect(listComponentNames({ speedBps: 0 }, /navigation/)).toEqual(['minecraft:navigation.walk']);
    });
});

describe('locomotion', () => {
    it.each([
        [{ locomotion: 'walk' }, 'basic', 'walk'],
        [{ locomotion: 'hop' }, 'jump', 'walk'],
        [{ locomotion: 'climb' }, 'basic', 'climb'],
        [{ locomotion: 'swim' }, 'amphibious', 'generic'],
        [{ locomotion: 'swim', canFly: true }, 'hover', 'hover'],
    ])('gives %j only movement.%s and navigation.%s', (overrides, movement, navigation) => {
        expect(listComponentNames(overrides, /:(movement|navigation)\./)).toEqual([
            `minecraft:movement.${movement}`,
            `minecraft:navigation.${navigation}`,
        ]);
    });

    it('lets a swimmer breathe water', () => {
        expect(compileTestEntity({ locomotion: 'swim' }).components['minecraft:breathable'].breathes_water).toBe(true);
    });

    it('does not hold a swimmer at the surface', () => {
        expect(compileTestEntity({ locomotion: 'swim' }).components['minecraft:behavior.float']).toBeUndefined();
    });

    it('keeps gravity on a tameable flyer', () => {
        expect(compileTestEntity({ canFly: true, behavior: 'tameable' }).components['minecraft:physics']).toEqual({});
    });

    it('protects a flyer from fall damage', () => {
        expect(compileTestEntity({ canFly: true }).components['minecraft:damage_sensor']).toEqual({
            triggers: [{ cause: 'fall', deals_damage: 'no' }],
        });
    });
});
