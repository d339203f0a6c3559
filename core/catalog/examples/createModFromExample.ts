import { createMod } from '@/core/mod/createMod';
import { insertElement } from '@/core/mod/elementEdits';
import type { ModElement } from '@/core/mod/elementSchema';
import type { EditContext } from '@/core/mod/modEdit';
import type { Mod } from '@/core/mod/modSchema';

import type { ExampleId } from './exampleIds';
import { createCrystalQuestElements } from './mods/crystalQuest';
import { createDragonRiderElements } from './mods/dragonRider';
import { createHauntedTowerElements } from './mods/hauntedTower';
import { createNightSiegeElements } from './mods/nightSiege';
import { createPetPicnicElements } from './mods/petPicnic';
import { createWizardsKitElements } from './mods/wizardsKit';

/** The first two elements of an example are on its cover. */
const ELEMENT_FACTORIES: Record<ExampleId, (context: EditContext) => ModElement[]> = {
    dragonRider: createDragonRiderElements,
    hauntedTower: createHauntedTowerElements,
    petPicnic: createPetPicnicElements,
    nightSiege: createNightSiegeElements,
    crystalQuest: createCrystalQuestElements,
    wizardsKit: createWizardsKitElements,
};

/** Creates a playable mod with new ids, in the language of `context`. */
export function createModFromExample(exampleId: ExampleId, createdAt: Date, context: EditContext): Mod {
    const mod: Mod = {
        ...createMod(context.translate(`example.${exampleId}.name`), createdAt, context.generateId),
        description: context.translate(`example.${exampleId}.description`),
        status: 'ready',
    };
    for (const element of ELEMENT_FACTORIES[exampleId](context)) insertElement(mod, element);
    return mod;
}
