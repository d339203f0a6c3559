import { mapValues, sumBy } from 'es-toolkit';
import Molang from 'molangjs';

import { buildAnimations, buildSitAnimation } from '@/core/model/animation/buildAnimations';
import { evaluatePose, evaluatePreviewPose } from '@/core/model/animation/evaluatePose';
import { TEST_BODIES } from '@/test/core/model/animation/testBodies';

import { compileTestMob, createTestModel } from './compileTestMob';

const STANDING_QUERIES = { 'query.life_time': 1.2, 'query.is_on_ground': 1, 'variable.attack_time': -1 };
const WALKING_QUERIES = { 'query.modified_distance_moved': 12, 'query.modified_move_speed': 0.8 };

/** Returns `getValue(partId, property, axisIndex)` for every channel of `parts`, by a readable key. */
function mapChannels(parts, getValue): Record<string, number> {
    return Object.fromEntries(
        parts.flatMap(({ id }) =>
            ['rotation', 'position'].flatMap((property) =>
                [0, 1, 2].map((axisIndex) => [`${id}.${property}[${axisIndex}]`, getValue(id, property, axisIndex)]),
            ),
        ),
    );
}

/** Sums the weighted animations of the exported `scripts.animate`, as the game does. */
function evaluateExportedPose(parts, queries) {
    const { resourcePack } = compileTestMob({ model: createTestModel(parts), behavior: 'tameable' });
    const { description } = resourcePack.readJson('entity/ns_rex.json')['minecraft:client_entity'];
    const { animations } = resourcePack.readJson('animations/ns_rex.json');
    const evaluateMolang = (expression) => new Molang().parse(String(expression), { ...STANDING_QUERIES, ...queries });

    return mapChannels(parts, (partId, property, axisIndex) =>
        sumBy(description.scripts.animate, (entry) => {
            const [name, weight] = typeof entry === 'string' ? [entry, 1] : Object.entries(entry)[0];
            const expression = animations[description.animations[name]].bones[partId]?.[property]?.[axisIndex] ?? 0;
            return evaluateMolang(weight) * evaluateMolang(expression);
        }),
    );
}

function createPoseMatcher(parts, pose) {
    const values = mapChannels(parts, (partId, property, axisIndex) => pose.get(partId)?.[property][axisIndex] ?? 0);
    return mapValues(values, (value) => expect.closeTo(value, 4));
}

describe.each(Object.entries(TEST_BODIES))('the exported Molang of a %s', (_, parts) => {
    it.each([
        ['idle', 'ground', {}],
        ['walk', 'ground', WALKING_QUERIES],
        ['attack', 'ground', { 'variable.attack_time': 0.4 }],
        ['walk', 'air', { ...WALKING_QUERIES, 'query.is_on_ground': 0 }],
        ['walk', 'water', { ...WALKING_QUERIES, 'query.is_on_ground': 0, 'query.is_in_water': 1 }],
    ] as const)("equals the preview's %s pose in medium %s", (mode, medium, queries) => {
        const previewPose = evaluatePreviewPose(buildAnimations(parts), { mode, medium, timeSeconds: 1.2 });

        expect(evaluateExportedPose(parts, queries)).toEqual(createPoseMatcher(parts, previewPose));
    });

    it('equals the pose of a mob that sits and looks at a target', () => {
        const queries = { 'query.is_sitting': 1, 'query.target_x_rotation': 20, 'query.target_y_rotation': -35 };
        const pose = evaluatePose([...buildAnimations(parts), buildSitAnimation(parts)], {
            timeSeconds: 1.2,
            distanceMoved: 0,
            speedRatio: 0,
            attackProgress: 0,
            targetPitchDegrees: 20,
            targetYawDegrees: -35,
            isAirborne: false,
            isInWater: false,
            isSitting: true,
        });

        expect(evaluateExportedPose(parts, queries)).toEqual(createPoseMatcher(parts, pose));
    });
});

it('leaves the sit animation out for a mob that cannot sit', () => {
    const { resourcePack } = compileTestMob({ behavior: 'hostile' });

    expect(Object.keys(resourcePack.readJson('animations/ns_rex.json').animations)).not.toContain(
        'animation.ns.rex.sit',
    );
});
