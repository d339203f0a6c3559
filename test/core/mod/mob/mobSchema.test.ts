import { mobSchema } from '@/core/mod/mob/mobSchema';
import { createPaintedMob } from '@/dev/samples/createPaintedMob';
import { createSampleContext } from '@/dev/samples/sampleMod';

it('rejects a skin whose size differs from the texture size of the model', () => {
    const mob = createPaintedMob('zombie', createSampleContext('zombie'));

    const { error } = mobSchema.safeParse({ ...mob, skin: { ...mob.skin, width: 16 } });

    expect(error.issues).toMatchObject([{ message: 'skin must measure model.textureWidth × model.textureHeight' }]);
});
