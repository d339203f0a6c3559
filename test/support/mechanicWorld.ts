import { range } from 'es-toolkit';

import { createMechanicElements } from '@/core/mod/mechanic/createMechanic';

import { createWorld } from './simulator/createWorld';
import { buildSampleAddon, createTestSample } from './testSample';

/** Gives a test mod the namespace `other_111111` and pack UUIDs of its own. */
export const OTHER_MOD_FIELDS = {
    exportedNamespace: 'other_111111',
    behaviorPackUuid: '11111111-1111-4111-8111-111111111111',
    resourcePackUuid: '22222222-2222-4222-8222-222222222222',
};

/** Returns a new mechanic with `fields` changed, followed by the elements that come with it. */
export function createTestMechanic(template, context, fields = {}) {
    const [mechanic, ...dependencies] = createMechanicElements(template, context);
    return [{ ...mechanic, ...fields }, ...dependencies];
}

/** Builds an add-on that hands nothing out on joining, unless `modFields` says so. */
export function buildElementsAddon(createElements, modFields = {}) {
    return buildSampleAddon(createTestSample(createElements, { givesItemsOnJoin: false, ...modFields }));
}

export function buildMechanicAddon(template, fields = {}, modFields = {}) {
    return buildElementsAddon((context) => createTestMechanic(template, context, fields), modFields);
}

export function joinWorld(...addons) {
    const world = createWorld(addons);
    return { world, player: world.join('Alex') };
}

export async function joinMechanicWorld(template, fields = {}) {
    return joinWorld(await buildMechanicAddon(template, fields));
}

export function killMobs(world, player, typeId, count) {
    range(count).forEach(() => world.kill(world.spawn(typeId), { attacker: player }));
}

export function activateItem(world, player, itemId) {
    world.hold(player, itemId);
    world.useItem(player);
}

/** Returns the new zombie that `player` has hit with `itemId`. */
export function hitZombie(world, player, itemId) {
    const zombie = world.spawn('minecraft:zombie');
    world.hold(player, itemId);
    world.hit(player, zombie);
    return zombie;
}
