import { buildEntityFile } from '@/core/compiler/mob/entityFragment';

function buildEntity(fragments) {
    return buildEntityFile({ identifier: 'ns:rex', hasSpawnEgg: true }, fragments)['minecraft:entity'];
}

function createFamilyFragment(family) {
    return { components: { 'minecraft:type_family': { family: [family] } } };
}

it('lets a later fragment replace one field of a component', () => {
    const { components } = buildEntity([
        { components: { 'minecraft:health': { value: 20, max: 20 } } },
        { components: { 'minecraft:health': { value: 5 } } },
    ]);

    expect(components['minecraft:health']).toEqual({ value: 5, max: 20 });
});

it('concatenates arrays', () => {
    const { components } = buildEntity([createFamilyFragment('mob'), createFamilyFragment('boss')]);

    expect(components['minecraft:type_family']).toEqual({ family: ['mob', 'boss'] });
});

it('does not mutate a fragment', () => {
    const fragment = createFamilyFragment('mob');

    buildEntity([fragment, createFamilyFragment('boss')]);

    expect(fragment.components['minecraft:type_family']).toEqual({ family: ['mob'] });
});

it('writes properties into the description', () => {
    const { description } = buildEntity([{ properties: { 'ns:phase': { type: 'int', range: [1, 3], default: 1 } } }]);

    expect(description.properties).toEqual({ 'ns:phase': { type: 'int', range: [1, 3], default: 1 } });
});
