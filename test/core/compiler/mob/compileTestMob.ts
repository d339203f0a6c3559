import { zipSync } from 'fflate';

import { createCompileContext } from '@/core/compiler/compileContext';
import { createZipEntries } from '@/core/compiler/createPackEntries';
import { mergePackContents } from '@/core/compiler/mergePackContents';
import { compileMob } from '@/core/compiler/mob/compileMob';
import { DEFAULT_MOB_SETTINGS } from '@/core/mod/mob/mobEdits';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { translateToEnglish } from '@/dev/samples/sampleMod';
import { readAddon } from '@/test/support/readAddon';
import { createTestSample } from '@/test/support/testSample';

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
    const input = createTestMobInput(overrides);
    const content = compileMob(input.mod.elements[0], createCompileContext(input));
    const { behaviorFiles, resourceFiles } = mergePackContents([content]);
    return readAddon(zipSync({ ns_bp: createZipEntries(behaviorFiles), ns_rp: createZipEntries(resourceFiles) }));
}

export function compileTestEntity(overrides = {}) {
    return compileTestMob(overrides).behaviorPack.readJson('entities/ns_rex.json')['minecraft:entity'];
}

export function createTestModel(parts) {
    return { parts, textureWidth: 64, textureHeight: 64 };
}
