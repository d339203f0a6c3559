import { MOB_IMAGES } from '@/assets/generated/mobImages';

import {
    ACTIVATE_PACK_DRAWING,
    EDIT_WORLD_DRAWING,
    IMPORTED_DRAWING,
    PICK_GAME_STEP,
    PLAY_BUTTON_DRAWING,
    RESOURCE_PACK_DRAWING,
} from './sharedContent';
import type { Guide } from '../guide';

export const activateGuide: Guide = {
    id: 'activate',
    image: MOB_IMAGES.dragon,
    category: 'creature',
    warningId: 'guide.activate.warning',
    relatedGuideIds: ['findElements', 'troubleshoot'],
    steps: [
        {
            platform: 'android',
            titleId: 'guide.activate.send.title',
            textId: 'guide.activate.send.android',
            drawing: PLAY_BUTTON_DRAWING,
        },
        {
            platform: 'ios',
            titleId: 'guide.activate.send.title',
            textId: 'guide.activate.send.ios',
            drawing: PLAY_BUTTON_DRAWING,
        },
        PICK_GAME_STEP,
        {
            titleId: 'guide.activate.import.title',
            textId: 'guide.activate.import.text',
            drawing: IMPORTED_DRAWING,
        },
        {
            titleId: 'guide.activate.world.title',
            textId: 'guide.activate.world.text',
            drawing: EDIT_WORLD_DRAWING,
        },
        {
            titleId: 'guide.activate.packs.title',
            textId: 'guide.activate.packs.text',
            drawing: {
                theme: 'game',
                titleId: 'guide.label.editWorld',
                rows: [
                    [{ labelId: 'guide.label.general' }],
                    [{ labelId: 'guide.label.resourcePacks' }],
                    [{ labelId: 'guide.label.behaviorPacks', isTarget: true }],
                ],
            },
        },
        {
            titleId: 'guide.activate.activate.title',
            textId: 'guide.activate.activate.text',
            drawing: ACTIVATE_PACK_DRAWING,
        },
        {
            titleId: 'guide.activate.resources.title',
            textId: 'guide.activate.resources.text',
            drawing: RESOURCE_PACK_DRAWING,
        },
    ],
};
