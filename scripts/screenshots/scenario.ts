import type { PreviewDriver } from '../preview/PreviewDriver';

/** A walk through the app from a fresh install. It calls `captureState` at each screen or state worth a picture. */
export type Scenario = {
    name: string;
    /** The preview URL to start at. */
    path: string;
    run: (driver: PreviewDriver, captureState: (stateName: string) => Promise<void>) => Promise<void>;
};
