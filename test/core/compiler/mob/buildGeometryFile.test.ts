import { createTestLimb, createTestPart } from '@/test/core/model/createTestPart';

import { compileTestMob, createTestModel } from './compileTestMob';

function compileGeometry(parts, scale = 1) {
    const { resourcePack } = compileTestMob({ model: createTestModel(parts), scale });
    return resourcePack.readJson('models/entity/ns_rex.json')['minecraft:geometry'][0];
}

it('writes a part as a bone with one cube', () => {
    const arm = createTestLimb('arm', 'arm', [-6, 1, -1], { rotation: [-90, 0, 0], uv: [32, 0] });

    expect(compileGeometry([createTestPart(), arm]).bones[1]).toEqual({
        name: 'arm',
        parent: 'body',
        pivot: [-5, 7, 0],
        rotation: [-90, 0, 0],
        cubes: [{ origin: [-6, 1, -1], size: [2, 6, 2], uv: [32, 0] }],
    });
});

it('writes parents before their children', () => {
    const horn = createTestLimb('horn', 'other', [0, 14, 0], { parentId: 'head' });

    const { bones } = compileGeometry([horn, createTestLimb('head', 'head', [0, 8, 0]), createTestPart()]);

    expect(bones.map(({ name }) => name)).toEqual(['body', 'head', 'horn']);
});

it('inflates one of two coplanar cubes', () => {
    const { bones } = compileGeometry([createTestPart(), createTestLimb('leg', 'leg', [-4, 0, -4])]);

    expect(bones.map(({ cubes }) => cubes[0].inflate)).toEqual([undefined, 0.02]);
});

it.each([10, -10])('moves a model whose lowest point is y = %d onto the ground', (y) => {
    const [bone] = compileGeometry([createTestPart({ origin: [-4, y, -4] })]).bones;

    expect(bone).toMatchObject({ pivot: [0, 4, 0], cubes: [{ origin: [-4, 0, -4] }] });
});

it('finds the lowest point after rotation', () => {
    const [bone] = compileGeometry([createTestPart({ size: [8, 2, 20], rotation: [90, 0, 0] })]).bones;

    expect(bone.cubes[0].origin).toEqual([-4, 9, -4]);
});

it.each([
    { scale: 0.5, width: 3.5, height: 2, offsetY: 0.5 },
    { scale: 1, width: 3.5, height: 2, offsetY: 0.5 },
    { scale: 4, width: 11, height: 5, offsetY: 2 },
])('has visible bounds of $width×$height blocks at scale $scale', ({ scale, width, height, offsetY }) => {
    const part = createTestPart({ size: [24, 16, 32], origin: [-12, 0, -16] });

    expect(compileGeometry([part], scale).description).toMatchObject({
        visible_bounds_width: width,
        visible_bounds_height: height,
        visible_bounds_offset: [0, offsetY, 0],
    });
});
