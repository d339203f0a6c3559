import { compileTestMob } from './compileTestMob';

function compileSounds(overrides) {
    return compileTestMob(overrides).resourcePack.readJson('sounds.json').entity_sounds.entities['ns:rex'];
}

it('plays the chosen sound set on land, in water and in the air', () => {
    expect(compileSounds({ soundSetId: 'zombie' }).events).toEqual({
        ambient: 'mob.zombie.say',
        'ambient.in.water': 'mob.zombie.say',
        'ambient.in.air': 'mob.zombie.say',
        hurt: 'mob.zombie.hurt',
        'hurt.in.water': 'mob.zombie.hurt',
        death: 'mob.zombie.death',
        'death.in.water': 'mob.zombie.death',
        step: 'mob.zombie.step',
    });
});

it.each([null, 'unknownBase'])('silences a mob whose soundSetId is %s', (soundSetId) => {
    const { events } = compileSounds({ soundSetId });

    expect(events).toEqual({ hurt: '', 'hurt.in.water': '', death: '', 'death.in.water': '' });
});

it.each([
    [0.2, [1.6, 2.4]],
    [1, [0.8, 1.2]],
    [2, [0.57, 0.85]],
    [6, [0.4, 0.6]],
])('gives a mob at %d times the size of its base the pitch %j', (scale, expectedPitch) => {
    expect(compileSounds({ scale }).pitch).toEqual(expectedPitch);
});
