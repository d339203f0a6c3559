import { memoize } from 'es-toolkit/function/memoize';

import { buildBaseModel } from '@/core/catalog/mobs/buildBaseModel';
import { paintBaseSkin } from '@/core/catalog/mobs/paintBaseSkin';
import type { Animation, AxisName, Channel, InputName } from '@/core/model/animation/animation';
import { encodePng } from '@/core/paint/png';

import type { CompileContext } from '../compileContext';
import type { PackContent } from '../packContent';
import { compileAppearance } from './appearance/compileAppearance';
import { buildLifetimeFragment } from './despawnFragments';
import { buildEntityFile, type Components } from './entityFragment';
import { measureModel } from './measureModel';
import { PROJECTILE_ART, type ProjectileStyle } from './projectileArt';

type Projectile = {
    /** The identifier without its namespace. */
    name: string;
    /** Shown in a death message. */
    displayName: string;
    style: ProjectileStyle;
    damage: number;
    ignoresPlayers?: boolean;
};

// A fireball that misses never falls, so it would fly on for ever.
const LIFETIME_SECONDS = 10;
// Run as a mob, a projectile can be hit, has a shadow and knocks its victim in the wrong direction.
const RUNTIME_IDENTIFIER = 'minecraft:snowball';

const BALLISTICS: Record<ProjectileStyle, object> = {
    arrow: { power: 1.6, gravity: 0.05 },
    fireball: { power: 1.3, gravity: 0, inertia: 1, liquid_inertia: 1 },
    snowball: { power: 1.5, gravity: 0.03 },
};

/** Points the model along its flight. A projectile reports its heading as negated target angles. */
const HEADING_ANIMATION: Animation = {
    name: 'look',
    weightInput: null,
    channels: [createHeadingChannel('x', 'targetPitchDegrees'), createHeadingChannel('y', 'targetYawDegrees')],
};

const getProjectileAssets = memoize((style: ProjectileStyle) => {
    const model = buildBaseModel(PROJECTILE_ART[style]);
    return { model, metrics: measureModel(model.parts), texturePng: encodePng(paintBaseSkin(PROJECTILE_ART[style])) };
});

/** Compiles a summonable projectile entity. The game's own projectiles have a fixed damage. */
export function compileProjectile(projectile: Projectile, context: CompileContext): PackContent {
    const { name, displayName, style } = projectile;
    const identifier = `${context.namespace}:${name}`;
    const entityFile = buildEntityFile({ identifier, hasSpawnEgg: false, runtimeIdentifier: RUNTIME_IDENTIFIER }, [
        { components: buildProjectileComponents(projectile) },
        buildLifetimeFragment(LIFETIME_SECONDS, context.namespace),
    ]);
    return {
        ...compileAppearance(
            { name, ...getProjectileAssets(style), scale: 1, animations: [HEADING_ANIMATION], spawnEggColors: null },
            context,
        ),
        behaviorFiles: { [`entities/${context.namespace}_${name}.json`]: entityFile },
        langEntries: { [`entity.${identifier}.name`]: displayName },
    };
}

function buildProjectileComponents({ style, damage, ignoresPlayers }: Projectile): Components {
    return {
        'minecraft:collision_box': { width: 0.25, height: 0.25 },
        'minecraft:physics': {},
        'minecraft:damage_sensor': { triggers: [{ cause: 'all', deals_damage: 'no' }] },
        'minecraft:projectile': {
            ...BALLISTICS[style],
            // Anchor 1 is the shooter's eye height.
            anchor: 1,
            offset: [0, -0.1, 0],
            ...(ignoresPlayers && { ignored_entities: ['player'] }),
            on_hit: {
                impact_damage: {
                    damage,
                    knockback: true,
                    semi_random_diff_damage: false,
                    catch_fire: style === 'fireball',
                },
                remove_on_hit: {},
            },
        },
    };
}

function createHeadingChannel(axis: AxisName, input: InputName): Channel {
    return { partId: 'body', property: 'rotation', axis, amplitude: -1, signal: { shape: 'linear', input } };
}
