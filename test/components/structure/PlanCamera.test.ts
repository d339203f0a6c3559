import { PlanCamera } from '@/components/structure/plan/PlanCamera';

const GRID_BOUNDS = { minX: 0, maxX: 31, minZ: 0, maxZ: 31 };

function createCamera() {
    const camera = new PlanCamera(jest.fn());
    camera.setViewportSize(340, 340, () => GRID_BOUNDS);
    return camera;
}

it('frames the initial bounds with a margin of one cell', () => {
    expect(createCamera().getView()).toEqual({ width: 340, height: 340, left: 10, top: 10, cellSize: 10 });
});

it('leaves the cells where they are when the viewport is resized', () => {
    const camera = createCamera();

    camera.setViewportSize(340, 200, () => GRID_BOUNDS);

    expect(camera.getView()).toEqual({ width: 340, height: 200, left: 10, top: 10, cellSize: 10 });
});

it('keeps the cell under the focal point while zooming', () => {
    const camera = createCamera();

    camera.zoomBy(3, 55, 105);

    expect(camera.getPositionAt(55, 105)).toEqual({ x: 4, z: 9 });
});

it('stops a pan when the edge of the grid reaches the centre', () => {
    const camera = createCamera();

    camera.panBy(1000, 0);

    expect(camera.getView().left).toBe(170);
});
