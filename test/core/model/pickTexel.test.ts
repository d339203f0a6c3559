import { createPickBoxes, pickTexel } from '@/core/model/pickTexel';

import { createTestPart } from './createTestPart';

function castRay(parts, origin, direction) {
    return pickTexel(createPickBoxes(parts), { origin, direction });
}

it.each([
    ['front', [-2.5, 7.5, -50], [0, 0, 1], 9, 8],
    ['back', [-2.5, 7.5, 50], [0, 0, -1], 30, 8],
    ['right', [-50, 0.5, -3.5], [1, 0, 0], 7, 15],
    ['left', [50, 0.5, -3.5], [-1, 0, 0], 16, 15],
    ['top', [-3.5, 50, -3.5], [0, -1, 0], 8, 7],
    ['bottom', [-3.5, -50, -3.5], [0, 1, 0], 16, 7],
])('finds the texel of the %s face', (name, origin, direction, x, y) => {
    expect(castRay([createTestPart()], origin, direction)).toMatchObject({ face: { name }, x, y });
});

it('finds nothing beside the model', () => {
    expect(castRay([createTestPart()], [4.5, 4, -50], [0, 0, 1])).toBeUndefined();
});

it('picks the nearest of two parts', () => {
    const parts = [createTestPart(), createTestPart({ id: 'head', origin: [-4, 0, -20] })];

    expect(castRay(parts, [0, 4, -50], [0, 0, 1]).part.id).toBe('head');
});

it('follows the rotation of a part', () => {
    const part = createTestPart({ rotation: [0, 180, 0], pivotRatio: [0.5, 0.5, 0.5] });

    expect(castRay([part], [0.5, 4, -50], [0, 0, 1]).face.name).toBe('back');
});

it('mirrors the left one of two parts that share a UV region', () => {
    const parts = [createTestPart({ origin: [-10, 0, -4] }), createTestPart({ id: 'left', origin: [2, 0, -4] })];

    expect(castRay(parts, [9.5, 7.5, -50], [0, 0, 1])).toMatchObject({ x: 8, y: 8 });
});
