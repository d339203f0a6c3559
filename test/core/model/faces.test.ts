import { getFacePoint, listFaces } from '@/core/model/faces';

const FACES = listFaces({ size: [4, 6, 2], uv: [10, 20] });

it.each([
    ['right', { x: 10, y: 22, width: 2, height: 6 }],
    ['left', { x: 16, y: 22, width: 2, height: 6 }],
    ['top', { x: 12, y: 20, width: 4, height: 2 }],
    ['bottom', { x: 16, y: 20, width: 4, height: 2 }],
    ['back', { x: 18, y: 22, width: 4, height: 6 }],
    ['front', { x: 12, y: 22, width: 4, height: 6 }],
])('maps the %s face to its rectangle of the box UV layout', (faceName, expectedRect) => {
    expect(FACES.find(({ name }) => name === faceName).rect).toEqual(expectedRect);
});

it("maps the first texel of the front face to the top of the mob's right side", () => {
    const front = FACES.find(({ name }) => name === 'front');

    expect(getFacePoint(front, 0.5, 0.5)).toEqual([0.5, 5.5, 0]);
});
