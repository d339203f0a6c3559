import Paintbrush from 'lucide-react-native/icons/paintbrush';

import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { MOB_IMAGES } from '@/assets/generated/mobImages';

import { PICK_GAME_STEP, PLAY_BUTTON_DRAWING } from './sharedContent';
import type { Guide } from '../guide';

export const firstModGuide: Guide = {
    id: 'firstMod',
    image: MOB_IMAGES.zombie,
    category: 'mob',
    relatedGuideIds: ['activate', 'findElements'],
    steps: [
        {
            titleId: 'guide.firstMod.category.title',
            textId: 'guide.firstMod.category.text',
            drawing: {
                theme: 'app',
                titleId: 'tab.create',
                tiles: [
                    { labelId: 'category.mob', image: MOB_IMAGES.zombie, isTarget: true },
                    { labelId: 'category.armor', image: INTERFACE_IMAGES.chestplate },
                    { labelId: 'category.food', image: INTERFACE_IMAGES.burger },
                ],
            },
        },
        {
            titleId: 'guide.firstMod.base.title',
            textId: 'guide.firstMod.base.text',
            drawing: {
                theme: 'app',
                titleId: 'category.mob',
                tiles: [
                    { image: MOB_IMAGES.wolf },
                    { image: MOB_IMAGES.dragon, isTarget: true },
                    { image: MOB_IMAGES.slime },
                    { image: MOB_IMAGES.bee },
                ],
            },
        },
        {
            titleId: 'guide.firstMod.paint.title',
            textId: 'guide.firstMod.paint.text',
            drawing: {
                theme: 'app',
                tiles: [{ image: MOB_IMAGES.dragon }],
                rows: [
                    [
                        { labelId: 'common.paint', icon: Paintbrush, isTarget: true },
                        { labelId: 'common.useDefaultTexture' },
                    ],
                ],
            },
        },
        {
            titleId: 'guide.firstMod.stats.title',
            textId: 'guide.firstMod.stats.text',
            drawing: {
                theme: 'app',
                tiles: [
                    { image: INTERFACE_IMAGES.heart },
                    { image: INTERFACE_IMAGES.sword },
                    { image: ITEM_IMAGES.feather },
                ],
                rows: [
                    [
                        { labelId: 'editorTab.appearance' },
                        { labelId: 'editorTab.stats', isTarget: true },
                        { labelId: 'editorTab.drops' },
                    ],
                ],
            },
        },
        {
            titleId: 'guide.firstMod.play.title',
            textId: 'guide.firstMod.play.text',
            drawing: PLAY_BUTTON_DRAWING,
        },
        PICK_GAME_STEP,
    ],
};
