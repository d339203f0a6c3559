import { buildAddon } from '@/core/compiler/buildAddon';
import { DEFAULT_MOB_SETTINGS } from '@/core/mod/mob/mobEdits';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { translateToEnglish } from '@/dev/samples/sampleMod';
import { createTestSample } from '@/test/support/buildTestAddon';
import { readAddon } from '@/test/support/readAddon';

/** Creates the compiler input for one mob, `ns:rex`: a zombie's body with the default settings, unless overridden. */
export function createTestMobInput(overrides = {}) {
    const sample = createTestSample(
        (context) => [
            createPaintedMob('zombie', context, { ...DEFAULT_MOB_SETTINGS, displayName: 'Rex', ...overrides }),
        ],
        { exportedNamespace: 'ns' },
    );
    return { ...sample, iconPng: new Uint8Array(), translate: translateToEnglish };
}

export function compileTestMob(overrides = {}) {
    return readAddon(buildAddon(createTestMobInput(overrides)).bytes);
}

export function compileTestEntity(overrides = {}) {
    return compileTestMob(overrides).behaviorPack.readJson('entities/ns_rex.json')['minecraft:entity'];
}

export function createTestModel(parts) {
    return { parts, textureWidth: 64, textureHeight: 64 };
}
