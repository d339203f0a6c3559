import type { ModElement } from '@/core/mod/elementSchema';
import { getNamespace, listElementNames } from '@/core/mod/identifiers';
import type { Mod } from '@/core/mod/modSchema';
import type { Reference } from '@/core/mod/reference';
import type { Texture } from '@/core/mod/textureSchema';
import type { Translate } from '@/core/text/message';

import { sanitizeText } from './sanitizeText';

export type CompilerInput = {
    /** A mod for which `checkMod` reports no error. */
    mod: Mod;
    /** The stored PNG of every texture of `mod`, by texture id. */
    texturePngs: ReadonlyMap<string, Uint8Array>;
    iconPng: Uint8Array;
    translate: Translate;
};

export type CompileContext = {
    mod: Mod;
    namespace: string;
    translate: Translate;
    /** Returns the element's identifier without its namespace. */
    getName: (elementId: string) => string;
    /** Returns the element's sanitised name in the game, which is never empty. */
    getDisplayName: (element: ModElement) => string;
    /** Returns the namespaced identifier that `reference` names. */
    resolveReference: (reference: Reference) => string;
    getTexturePng: (texture: Texture | null) => Uint8Array;
};

export function createCompileContext({ mod, texturePngs, translate }: CompilerInput): CompileContext {
    const namespace = getNamespace(mod);
    const namesById = new Map(listElementNames(mod).map((name, index) => [mod.elements[index].id, name]));

    function getName(elementId: string): string {
        const name = namesById.get(elementId);
        if (name === undefined) throw new Error(`elementId must name an element of the mod, got ${elementId}`);
        return name;
    }

    function getTexturePng(texture: Texture | null): Uint8Array {
        const png = texture && texturePngs.get(texture.id);
        if (!png) throw new Error(`texturePngs has no PNG for texture ${texture?.id ?? null}`);
        return png;
    }

    return {
        mod,
        namespace,
        translate,
        getName,
        getTexturePng,
        getDisplayName: (element) => sanitizeText(element.displayName) || getName(element.id),
        resolveReference: ({ source, id }) => (source === 'vanilla' ? id : `${namespace}:${getName(id)}`),
    };
}
