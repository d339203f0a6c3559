import Earth from 'lucide-react-native/icons/earth';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';

import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { ITEM_IMAGES } from '@/assets/generated/itemImages';

import { PICK_GAME_STEP } from './sharedContent';
import type { Guide } from '../guide';

export const newWorldGuide: Guide = {
    id: 'newWorld',
    image: ITEM_IMAGES.grass_block,
    category: 'armor',
    relatedGuideIds: ['activate', 'troubleshoot'],
    steps: [
        {
            titleId: 'guide.newWorld.send.title',
            textId: 'guide.newWorld.send.text',
            drawing: {
                theme: 'app',
                titleId: 'mod.title',
                rows: [
                    [
                        { labelId: 'play.world', icon: Earth, isTarget: true },
                        { labelId: 'play.game', icon: Play, variant: 'play' },
                    ],
                ],
            },
        },
        PICK_GAME_STEP,
        {
            titleId: 'guide.newWorld.open.title',
            textId: 'guide.newWorld.open.text',
            drawing: {
                theme: 'game',
                titleId: 'guide.label.play',
                rows: [
                    [{ labelId: 'guide.label.createWorld', icon: Plus }],
                    [{ labelId: 'guide.label.oldPack', image: ITEM_IMAGES.grass_block, isTarget: true }],
                ],
            },
        },
        {
            titleId: 'guide.newWorld.play.title',
            textId: 'guide.newWorld.play.text',
            drawing: {
                theme: 'game',
                tiles: [
                    { image: ITEM_IMAGES.egg, isTarget: true },
                    { image: INTERFACE_IMAGES.sword },
                    { image: INTERFACE_IMAGES.chestplate },
                    { image: INTERFACE_IMAGES.burger },
                ],
            },
        },
    ],
};
