import { produce } from 'immer';

import type { Bitmap } from '@/core/paint/bitmap';
import type { Translate } from '@/core/text/message';

import type { IdGenerator } from './createMod';
import type { Mod } from './modSchema';
import type { Texture } from './textureSchema';

export type EditContext = {
    generateId: IdGenerator;
    /** Registers `bitmap`, which must not change afterwards, to be saved with any mod that holds the result. */
    addTexture: (bitmap: Bitmap) => Texture;
    translate: Translate;
};

/** Mutates an immer draft of a mod or of one of its elements. */
export type Edit<Target> = (draft: Target, context: EditContext) => void;

/** Applies a user's edit. An edit that changes anything resets the status to draft. */
export function applyEdit(mod: Mod, edit: Edit<Mod>, context: EditContext, editedAt: Date): Mod {
    const editedMod = produce(mod, (draft) => void edit(draft, context));
    return editedMod === mod ? mod : { ...editedMod, status: 'draft', updatedAt: editedAt.toISOString() };
}
