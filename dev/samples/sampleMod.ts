import { NIL as NIL_UUID } from 'uuid';

import { createBundleTextureLoader, type ModBundle } from '@/core/backup/backupFormat';
import type { CompilerInput } from '@/core/compiler/compileContext';
import { createMod } from '@/core/mod/createMod';
import { deriveUuid } from '@/core/mod/deriveUuid';
import { describeTexture } from '@/core/mod/describeTexture';
import { applyEdit, type Edit, type EditContext } from '@/core/mod/modEdit';
import type { Mod } from '@/core/mod/modSchema';
import { encodePng } from '@/core/paint/png';
import { renderModIcon } from '@/core/thumbnail/modIcon';
import { createTranslate } from '@/i18n/createTranslate';
import { FALLBACK_LOCALE } from '@/i18n/locales';

export const translateToEnglish = createTranslate(FALLBACK_LOCALE);

/** Creates an edit context whose ids depend only on `seed`, and which encodes added textures into `texturePngs`. */
export function createSampleContext(seed: string, texturePngs = new Map<string, Uint8Array>()): EditContext {
    let idCount = 0;
    const generateId = () => deriveUuid(NIL_UUID, JSON.stringify([seed, idCount++]));
    return {
        generateId,
        translate: translateToEnglish,
        addTexture(bitmap) {
            const texture = describeTexture(generateId(), bitmap);
            texturePngs.set(texture.id, encodePng(bitmap));
            return texture;
        },
    };
}

/** Builds a mod by applying `edit` to an empty one, as the editors do. */
export function createSampleMod(name: string, edit: Edit<Mod>): ModBundle {
    const texturePngs = new Map<string, Uint8Array>();
    const context = createSampleContext(name, texturePngs);
    const createdAt = new Date();
    return { mod: applyEdit(createMod(name, createdAt, context.generateId), edit, context, createdAt), texturePngs };
}

export async function createCompilerInput(sample: ModBundle): Promise<CompilerInput> {
    const icon = await renderModIcon(sample.mod, createBundleTextureLoader(sample));
    return { ...sample, iconPng: encodePng(icon), translate: translateToEnglish };
}
