import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';

import { MOB_IMAGES } from '@/assets/generated/mobImages';

import { EDIT_WORLD_DRAWING, PICK_GAME_STEP, PLAY_BUTTON_DRAWING } from './sharedContent';
import type { Guide } from '../guide';

export const updateGuide: Guide = {
    id: 'update',
    image: MOB_IMAGES.robot,
    category: 'structure',
    relatedGuideIds: ['share', 'troubleshoot'],
    steps: [
        {
            titleId: 'guide.update.leave.title',
            textId: 'guide.update.leave.text',
            drawing: {
                theme: 'game',
                titleId: 'guide.label.game',
                rows: [[{ labelId: 'guide.label.resume' }], [{ labelId: 'guide.label.quit', isTarget: true }]],
            },
        },
        {
            titleId: 'guide.update.send.title',
            textId: 'guide.update.send.text',
            drawing: PLAY_BUTTON_DRAWING,
        },
        PICK_GAME_STEP,
        {
            titleId: 'guide.update.world.title',
            textId: 'guide.update.world.text',
            drawing: EDIT_WORLD_DRAWING,
        },
        {
            titleId: 'guide.update.check.title',
            textId: 'guide.update.check.text',
            drawing: {
                theme: 'game',
                titleId: 'guide.label.behaviorPacks',
                rows: [
                    [{ labelId: 'guide.label.active', isTarget: true }, { labelId: 'guide.label.available' }],
                    [{ labelId: 'guide.label.newPack', image: MOB_IMAGES.dragon }, { icon: Check }],
                ],
            },
        },
        {
            titleId: 'guide.update.swap.title',
            textId: 'guide.update.swap.text',
            drawing: {
                theme: 'game',
                titleId: 'guide.label.behaviorPacks',
                rows: [
                    [{ labelId: 'guide.label.oldPack' }, { labelId: 'guide.label.deactivate' }],
                    [{ labelId: 'guide.label.newPack' }, { labelId: 'guide.label.activate', isTarget: true }],
                ],
            },
        },
        {
            titleId: 'guide.update.storage.title',
            textId: 'guide.update.storage.text',
            drawing: {
                theme: 'game',
                titleId: 'guide.label.storage',
                rows: [
                    [
                        { labelId: 'guide.label.oldPack', image: MOB_IMAGES.dragon },
                        { icon: Trash, isTarget: true },
                    ],
                ],
            },
        },
    ],
};
