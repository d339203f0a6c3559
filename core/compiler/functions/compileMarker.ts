import { once } from 'es-toolkit/function/once';

import { createBitmap } from '@/core/paint/bitmap';
import { encodePng } from '@/core/paint/png';

import { combinePackContents } from '../combinePackContents';
import type { CompileContext } from '../compileContext';
import { FORMAT_VERSIONS } from '../formatVersions';
import { compileClientEntity } from '../mob/appearance/compileClientEntity';
import { buildDespawnFragment, buildLifetimeFragment, getDespawnEvent } from '../mob/despawnFragments';
import { buildEntityFile, type Components } from '../mob/entityFragment';
import type { PackContent } from '../packContent';
import { createFunctionScope } from './functionScope';

type Marker = {
    /** The identifier without its namespace. */
    name: string;
    /** A persistent marker stays until it is consumed. Any other is never saved and despawns by itself. */
    isPersistent: boolean;
    components?: Components;
};

const LIFETIME_SECONDS = 2;
const TEXTURE_SIZE_PX = 16;

const MARKER_COMPONENTS: Components = {
    'minecraft:physics': { has_gravity: false, has_collision: false },
    'minecraft:pushable': { is_pushable: false, is_pushable_by_piston: false },
    'minecraft:collision_box': { width: 0, height: 0 },
    'minecraft:damage_sensor': { triggers: [{ cause: 'all', deals_damage: 'no' }] },
};

const getTransparentPng = once(() => encodePng(createBitmap(TEXTURE_SIZE_PX, TEXTURE_SIZE_PX)));

/** Compiles an invisible entity that marks a position for commands. Several elements may compile the same marker. */
export function compileMarker({ name, isPersistent, components }: Marker, { namespace }: CompileContext): PackContent {
    const entityFile = buildEntityFile({ identifier: `${namespace}:${name}`, hasSpawnEgg: false }, [
        { components: { ...MARKER_COMPONENTS, ...(isPersistent && { 'minecraft:persistent': {} }) } },
        isPersistent ? buildDespawnFragment(namespace) : buildLifetimeFragment(LIFETIME_SECONDS, namespace),
        { components },
    ]);
    return combinePackContents([
        { behaviorFiles: { [`entities/${namespace}_${name}.json`]: entityFile } },
        compileClientEntity({ name, texturePng: getTransparentPng(), buildGeometry: buildEmptyGeometry }, namespace),
    ]);
}

/** Removal is not immediate, so a selector of unused markers must exclude this tag. */
export function getConsumedTag(namespace: string): string {
    return createFunctionScope(namespace).getStateName('consumed');
}

/** Returns the commands that tag the executing marker as consumed and remove it. */
export function buildConsumeCommands(namespace: string): string[] {
    return [`tag @s add ${getConsumedTag(namespace)}`, `event entity @s ${getDespawnEvent(namespace)}`];
}

function buildEmptyGeometry(identifier: string): object {
    const description = { identifier, texture_width: TEXTURE_SIZE_PX, texture_height: TEXTURE_SIZE_PX };
    return {
        format_version: FORMAT_VERSIONS.geometry,
        'minecraft:geometry': [{ description, bones: [{ name: 'root', pivot: [0, 0, 0] }] }],
    };
}
