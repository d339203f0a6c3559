import { produce } from 'immer';

import { freezeIdentifiers, getNamespace, listElementNames } from '@/core/mod/identifiers';

import { createNamedMobsSample } from '../../support/createNamedMobsSample';

describe('getNamespace', () => {
    it.each([
        ['My Mod', 'mymod_abc123'],
        ['Dragón Kingdom', 'dragonki_abc123'],
        ['100 Dogs', 'dogs_abc123'],
        ['Мой мод', 'mod_abc123'],
        ['X', 'mod_abc123'],
    ])('turns %j into %s', (modName, expected) => {
        expect(getNamespace(createNamedMobsSample(modName, []).mod)).toBe(expected);
    });

    it.each(['Minecraft', 'Mine Craft 2', 'minecon'])('avoids the reserved namespace in %j', (modName) => {
        expect(getNamespace(createNamedMobsSample(modName, []).mod)).toBe('mod_abc123');
    });
});

describe('listElementNames', () => {
    const listNames = (mobNames) => listElementNames(createNamedMobsSample('Pets', mobNames).mod);

    it.each([
        ['Fire Dog!', 'fire_dog'],
        ['3 Headed Dog', 'headed_dog'],
        ['Éléphant', 'elephant'],
        ['🐉', 'mob'],
        ['The Great Green Dragon', 'the_great_green'],
    ])('turns %j into %s', (mobName, expected) => {
        expect(listNames([mobName])).toEqual([expected]);
    });

    it('numbers names with the same slug', () => {
        expect(listNames(['Fire Dog', 'fire-dog'])).toEqual(['fire_dog', 'fire_dog_2']);
    });

    it('numbers names that differ only after the length limit', () => {
        expect(listNames(['Enormous Fire Dragon', 'Enormous Fire Drake'])).toEqual([
            'enormous_fire_dr',
            'enormous_fire_2',
        ]);
    });

    it('avoids a name that is derived from an earlier element', () => {
        expect(listNames(['Imp', 'Imp Projectile'])).toEqual(['imp', 'imp_projectile_2']);
    });

    it('avoids a name from which the name of an earlier element would be derived', () => {
        expect(listNames(['Imp Spawn Egg', 'Imp'])).toEqual(['imp_spawn_egg', 'imp_2']);
    });

    it('avoids the names that the compiler reserves', () => {
        expect(listNames(['Spawn Marker'])).toEqual(['spawn_marker_2']);
    });
});

describe('freezeIdentifiers', () => {
    const frozenMod = freezeIdentifiers(createNamedMobsSample('Pets', ['Rex']).mod);

    it('keeps the namespace when the mod is renamed', () => {
        expect(getNamespace({ ...frozenMod, name: 'Monsters' })).toBe('pets_abc123');
    });

    it('keeps the name of a renamed element', () => {
        const renamedMod = produce(frozenMod, (draft) => void (draft.elements[0].displayName = 'Fido'));

        expect(listElementNames(renamedMod)).toEqual(['rex']);
    });

    it('keeps a name when a new element with the same display name comes first', () => {
        const [frozenElement] = frozenMod.elements;
        const elements = [{ ...frozenElement, exportedName: null }, frozenElement];

        expect(listElementNames({ ...frozenMod, elements })).toEqual(['rex_2', 'rex']);
    });
});
