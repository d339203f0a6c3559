import type { PreviewDriver } from '../preview/PreviewDriver';

/**
 * A sequence of user actions from a fresh install. `npm run screenshots` saves an image at each call of
 * `captureState`, and the accessibility tests audit the page there.
 */
export type Scenario = {
    name: string;
    /** The preview URL to start at. */
    path: string;
    run: (driver: PreviewDriver, captureState: (stateName: string) => Promise<void>) => Promise<void>;
};
