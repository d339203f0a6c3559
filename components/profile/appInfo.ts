import Constants from 'expo-constants';
import { z } from 'zod';

export function getAppVersion(): string {
    return Constants.expoConfig?.version ?? '';
}

/** Returns `extra.ideaEmail` of the app config, or undefined if it holds no valid address. */
export function getIdeaEmail(): string | undefined {
    return z.email().safeParse(Constants.expoConfig?.extra?.ideaEmail).data;
}
