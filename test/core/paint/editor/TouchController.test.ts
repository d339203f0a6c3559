import { TouchController } from '@/core/paint/editor/TouchController';

import { createPictureDocument } from './testDocuments';
import { findPixels, RED } from '../testBitmaps';

/** One texel is 10 points, and everything from x = 160 is background. */
function createController() {
    const paintDocument = createPictureDocument();
    const projection = {
        findTexel: ({ x, y }) => (x < 160 ? { x: Math.floor(x / 10), y: Math.floor(y / 10) } : undefined),
        getPointsPerTexel: () => 10,
        dragBackground: jest.fn(),
        panBy: jest.fn(),
        zoomAt: jest.fn(),
    };
    return { paintDocument, projection, controller: new TouchController(paintDocument, projection) };
}

function createTouches(...xPositions) {
    return xPositions.map((x) => ({ x, y: 5 }));
}

it('leaves no gap in a stroke that crosses the canvas in one move', () => {
    const { controller, paintDocument } = createController();

    controller.handleTouchDown(createTouches(5));
    controller.handleTouchMove(createTouches(155));

    expect(findPixels(paintDocument.liveBitmap, RED)).toHaveLength(16);
});

it('restores the pixels of a short stroke when a second finger lands', () => {
    const { controller, paintDocument } = createController();
    controller.handleTouchDown(createTouches(5));
    controller.handleTouchMove(createTouches(55));

    controller.handleTouchDown(createTouches(55, 100));
    controller.handleTouchUp();

    expect(findPixels(paintDocument.liveBitmap, RED)).toEqual([]);
});

it('keeps a long stroke when a second finger lands', () => {
    const { controller, paintDocument } = createController();
    controller.handleTouchDown(createTouches(5));
    controller.handleTouchMove(createTouches(95));

    controller.handleTouchDown(createTouches(95, 150));

    expect(findPixels(paintDocument.getState().bitmap, RED)).toHaveLength(10);
});

it('does not paint with the finger that remains after a pinch', () => {
    const { controller, paintDocument } = createController();
    controller.handleTouchDown(createTouches(55, 100));
    controller.handleTouchUp();

    controller.handleTouchMove(createTouches(60));
    controller.handleTouchMove(createTouches(90));

    expect(findPixels(paintDocument.liveBitmap, RED)).toEqual([]);
});

it('keeps dragging the view when a finger moves from the background onto the texture', () => {
    const { controller, projection } = createController();

    controller.handleTouchDown(createTouches(200));
    controller.handleTouchMove(createTouches(50));

    expect(projection.dragBackground).toHaveBeenCalledWith(-150, 0);
});

it('zooms and pans with two fingers', () => {
    const { controller, projection } = createController();

    controller.handleTouchDown(createTouches(40, 60));
    controller.handleTouchMove(createTouches(40, 80));

    expect(projection.zoomAt).toHaveBeenCalledWith(2, { x: 50, y: 5 });
    expect(projection.panBy).toHaveBeenCalledWith(10, 0);
});
