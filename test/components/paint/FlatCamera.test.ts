import { FlatCamera } from '@/components/paint/canvas/FlatCamera';

function createCamera(frame = { x: 0, y: 0, width: 16, height: 16 }) {
    const camera = new FlatCamera(frame);
    camera.setViewportSize(176, 176);
    return camera;
}

it('keeps the texel under the fingers while zooming', () => {
    const camera = createCamera();

    camera.zoomAt(4, { x: 43, y: 133 });

    expect(camera.getTexel({ x: 43, y: 133 })).toEqual({ x: 3, y: 12 });
});

it.each([
    [100, 16],
    [0.1, 1],
])('limits a zoom factor of %d to %d', (factor, expectedZoom) => {
    const camera = createCamera();

    camera.zoomAt(factor);

    expect(camera.getZoom()).toBe(expectedZoom);
});

it('does not pan while the whole texture is shown', () => {
    const camera = createCamera();

    camera.panBy(500, 500);

    expect(camera.getTexel({ x: 9, y: 9 })).toEqual({ x: 0, y: 0 });
});

it('fills the viewport with a frame that is offset within the texture', () => {
    const camera = createCamera({ x: 16, y: 20, width: 8, height: 8 });

    expect(camera.getTexel({ x: 9, y: 9 })).toEqual({ x: 16, y: 20 });
    expect(camera.getTexel({ x: 167, y: 167 })).toEqual({ x: 23, y: 27 });
});

describe('with corner buttons', () => {
    it('keeps a wide frame above them', () => {
        const camera = new FlatCamera({ x: 0, y: 0, width: 64, height: 32 }, true);

        camera.setViewportSize(336, 228);

        expect(camera.getTexel({ x: 327, y: 167 })).toEqual({ x: 63, y: 31 });
    });

    it('keeps a square frame between them', () => {
        const camera = new FlatCamera({ x: 0, y: 0, width: 64, height: 64 }, true);

        camera.setViewportSize(312, 228);

        expect(camera.getTexel({ x: 251, y: 209 })).toEqual({ x: 63, y: 63 });
    });
});

it('needs no pan hint once the user has moved the zoomed view', () => {
    const camera = createCamera();
    camera.zoomAt(2);

    camera.panBy(5, 0);

    expect(camera.needsPanHint()).toBe(false);
});
