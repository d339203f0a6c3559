import { FORMAT_VERSIONS } from '../formatVersions';
import { mergeFragments } from '../mergeFragments';

/** Components by their full name, such as `minecraft:health`. */
export type Components = Record<string, object>;

/** What one feature adds to a behaviour entity. */
export type EntityFragment = {
    components?: Components;
    componentGroups?: Record<string, Components>;
    events?: Record<string, object>;
    properties?: Record<string, object>;
};

type EntityDescription = {
    identifier: string;
    hasSpawnEgg: boolean;
    /** The vanilla entity whose built-in code runs this one. Without it, the game runs it as a mob. */
    runtimeIdentifier?: string;
};

/**
 * Builds an entity file by deep-merging `fragments`. A later scalar replaces an earlier one and arrays are
 * concatenated, so several fragments can add families, sensor triggers, or groups to the same event.
 */
export function buildEntityFile(
    { identifier, hasSpawnEgg, runtimeIdentifier }: EntityDescription,
    fragments: EntityFragment[],
): object {
    const { components, componentGroups, events, properties } = mergeFragments(fragments);
    return {
        format_version: FORMAT_VERSIONS.behaviorEntity,
        'minecraft:entity': {
            description: {
                identifier,
                runtime_identifier: runtimeIdentifier,
                is_spawnable: hasSpawnEgg,
                is_summonable: true,
                properties,
            },
            component_groups: componentGroups,
            components,
            events,
        },
    };
}

export function createSelfTrigger(eventName: string): object {
    return { event: eventName, target: 'self' };
}

export function createGroupSwap(removedGroup: string, addedGroup: string): object {
    return { remove: { component_groups: [removedGroup] }, add: { component_groups: [addedGroup] } };
}
