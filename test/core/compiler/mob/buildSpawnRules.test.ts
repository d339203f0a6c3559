import { compileTestEntity, compileTestMob } from './compileTestMob';

function compileSpawnRules(overrides) {
    const { behaviorPack } = compileTestMob({ spawnsNaturally: true, spawnBiomes: ['plains'], ...overrides });
    return behaviorPack.readJson('spawn_rules/ns_rex.json')['minecraft:spawn_rules'];
}

function compileCondition(overrides) {
    return compileSpawnRules(overrides).conditions[0];
}

it.each([{ spawnsNaturally: false }, { spawnsNaturally: true, spawnBiomes: [] }])(
    'writes no rules for %j',
    (overrides) => {
        expect(compileTestMob(overrides).behaviorPack.paths).not.toContain('spawn_rules/ns_rex.json');
    },
);

it('writes one condition per biome', () => {
    const { conditions } = compileSpawnRules({ spawnBiomes: ['badlands', 'caves', 'end'] });

    const tags = conditions.map((condition) => condition['minecraft:biome_filter'].value);
    expect(tags).toEqual(['mesa', 'overworld', 'the_end']);
});

it.each([
    ['desert', 'walk', ['minecraft:spawns_on_surface']],
    ['caves', 'walk', ['minecraft:spawns_underground']],
    ['nether', 'walk', ['minecraft:spawns_underground']],
    ['end', 'walk', ['minecraft:spawns_on_surface']],
    ['ocean', 'walk', ['minecraft:spawns_on_surface', 'minecraft:spawns_underwater']],
    ['river', 'walk', ['minecraft:spawns_on_surface']],
    ['river', 'swim', ['minecraft:spawns_on_surface', 'minecraft:spawns_underwater']],
    ['desert', 'swim', ['minecraft:spawns_on_surface']],
])('in biome %s with locomotion %s requires only %j', (biome, locomotion, expectedFilters) => {
    const condition = compileCondition({ spawnBiomes: [biome], locomotion });

    expect(Object.keys(condition).filter((name) => name.startsWith('minecraft:spawns_'))).toEqual(expectedFilters);
});

it.each([
    ['plains', 'day', { min: 8, max: 15, adjust_for_weather: true }],
    ['plains', 'night', { min: 0, max: 7, adjust_for_weather: true }],
    ['plains', 'always', undefined],
    ['caves', 'day', { min: 0, max: 7, adjust_for_weather: true }],
    ['nether', 'day', undefined],
    ['end', 'day', undefined],
])('in biome %s at time %s has the brightness filter %j', (biome, spawnTime, expectedFilter) => {
    expect(compileCondition({ spawnBiomes: [biome], spawnTime })['minecraft:brightness_filter']).toEqual(
        expectedFilter,
    );
});

it.each([
    [{ behavior: 'peaceful' }, 'animal'],
    [{ behavior: 'hostile' }, 'monster'],
    [{ spawnTime: 'night' }, 'monster'],
    [{ spawnBiomes: ['plains', 'caves'] }, 'monster'],
    [{ locomotion: 'swim', spawnBiomes: ['ocean', 'river'] }, 'water_animal'],
    [{ locomotion: 'swim', spawnBiomes: ['ocean', 'beach'] }, 'animal'],
])('counts %j in the %s population', (overrides, expectedPopulation) => {
    expect(compileSpawnRules(overrides).description.population_control).toBe(expectedPopulation);
});

it.each([
    ['rare', 5],
    ['uncommon', 30],
    ['common', 100],
])('gives a monster of rarity %s the weight %d', (spawnRarity, weight) => {
    expect(compileCondition({ behavior: 'hostile', spawnRarity })['minecraft:weight']).toEqual({ default: weight });
});

it('spawns no hostile mob on the Peaceful difficulty', () => {
    const condition = compileCondition({ behavior: 'hostile' });

    expect(condition['minecraft:difficulty_filter']).toEqual({ min: 'easy', max: 'hard' });
});

it.each([
    [true, { despawn_from_distance: {} }],
    [false, undefined],
])('when spawnsNaturally is %s sets despawn to %j', (spawnsNaturally, expectedDespawn) => {
    expect(compileTestEntity({ spawnsNaturally }).components['minecraft:despawn']).toEqual(expectedDespawn);
});

it('lets a walker that spawns in the ocean breathe water', () => {
    const { components } = compileTestEntity({ spawnsNaturally: true, spawnBiomes: ['ocean'] });

    expect(components['minecraft:breathable'].breathes_water).toBe(true);
});
