import { Vector2, type OrthographicCamera, type PerspectiveCamera } from 'three';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 16;

/** The camera of a `SceneViewport`. It lives outside the canvas, whose GL context Android destroys on detach. */
export abstract class ViewportCamera {
    abstract readonly camera: PerspectiveCamera | OrthographicCamera;

    protected readonly viewportSize = new Vector2(1, 1);

    private readonly listeners = new Set<() => void>();

    /** Calls `listener` whenever the scene needs a new frame. Returns a function that unsubscribes. */
    subscribeToChanges(listener: () => void): () => void {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    requestRender(): void {
        this.listeners.forEach((listener) => listener());
    }

    setViewportSize(width: number, height: number): void {
        this.viewportSize.set(Math.max(width, 1), Math.max(height, 1));
        this.updateCamera();
    }

    protected abstract updateCamera(): void;
}
