import { findNestedValues } from './json';

export function* checkExperimentalFlags(addon) {
    for (const { path, content } of addon.listFiles('BP/', '.json')) {
        if (content.use_beta_features || findNestedValues(content, 'is_experimental').includes(true)) {
            yield `${path}: use_beta_features and is_experimental need an experimental toggle`;
        }
    }
}
