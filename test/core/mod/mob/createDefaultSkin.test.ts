import { MOB_BASES } from '@/core/catalog/mobs/mobBases';
import { createDefaultSkin } from '@/core/mod/mob/createDefaultSkin';
import { applyBodyEdits } from '@/dev/samples/creatureSamples';

import { createBaseBody, listFaceColors, readFace } from '../creature/testBody';

const DRAGON = createBaseBody(MOB_BASES.dragon);

it('returns the paint of the base for an unedited model', () => {
    expect(createDefaultSkin({ baseId: 'dragon', model: DRAGON.model })).toEqual(DRAGON.skin);
});

it('gives a copied head the face of the base', () => {
    const { model } = applyBodyEdits(DRAGON, 'head', [{ type: 'copy' }]);

    const skin = createDefaultSkin({ baseId: 'dragon', model });

    expect(readFace({ model, skin }, 'head_copy1', 'front')).toEqual(readFace(DRAGON, 'head', 'front'));
});

it('has the texture size of the stored model', () => {
    const skin = createDefaultSkin({
        baseId: 'dragon',
        model: { ...DRAGON.model, textureWidth: 512, textureHeight: 256 },
    });

    expect([skin.width, skin.height]).toEqual([512, 256]);
});

it('paints a model of an unknown base in one colour', () => {
    const skin = createDefaultSkin({ baseId: 'unknown', model: DRAGON.model });

    expect(listFaceColors({ ...DRAGON, skin }, 'tail').join()).toContain('#8b5ce0');
});
