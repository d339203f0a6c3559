import { createSelfTrigger, type EntityFragment } from './entityFragment';

export function getDespawnEvent(namespace: string): string {
    return `${namespace}:despawn`;
}

/** Defines the event that removes the entity. */
export function buildDespawnFragment(namespace: string): EntityFragment {
    const despawnGroup = `${namespace}:despawning`;
    return {
        componentGroups: { [despawnGroup]: { 'minecraft:instant_despawn': {} } },
        events: { [getDespawnEvent(namespace)]: { add: { component_groups: [despawnGroup] } } },
    };
}

/** Also fires that event after `lifetimeSeconds`, and keeps the entity out of the saved world. */
export function buildLifetimeFragment(lifetimeSeconds: number, namespace: string): EntityFragment {
    const despawnTrigger = createSelfTrigger(getDespawnEvent(namespace));
    return {
        ...buildDespawnFragment(namespace),
        components: {
            'minecraft:transient': {},
            'minecraft:timer': { time: lifetimeSeconds, looping: false, time_down_event: despawnTrigger },
        },
    };
}
