import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';

import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { MOB_IMAGES } from '@/assets/generated/mobImages';
import { STRUCTURE_IMAGES } from '@/assets/generated/structureImages';

import { ARROW } from './sharedContent';
import type { Guide } from '../guide';

export const findElementsGuide: Guide = {
    id: 'findElements',
    image: MOB_IMAGES.fox,
    category: 'block',
    relatedGuideIds: ['update', 'troubleshoot'],
    steps: [
        {
            titleId: 'guide.findElements.creative.title',
            textId: 'guide.findElements.creative.text',
            drawing: {
                theme: 'game',
                titleId: 'guide.label.gameMode',
                rows: [[{ labelId: 'guide.label.survival' }, { labelId: 'guide.label.creative', isTarget: true }]],
            },
        },
        {
            titleId: 'guide.findElements.inventory.title',
            textId: 'guide.findElements.inventory.text',
            drawing: {
                theme: 'game',
                tiles: [
                    { image: ITEM_IMAGES.apple },
                    { image: ITEM_IMAGES.torch },
                    { image: ITEM_IMAGES.dirt },
                    { icon: Ellipsis, isTarget: true },
                ],
            },
        },
        {
            titleId: 'guide.findElements.search.title',
            textId: 'guide.findElements.search.text',
            drawing: {
                theme: 'game',
                titleId: 'guide.label.inventory',
                rows: [
                    [{ icon: Search, isTarget: true }, { labelId: 'guide.label.mobName' }],
                    [
                        { image: ITEM_IMAGES.dragon_egg },
                        { image: INTERFACE_IMAGES.sword },
                        { image: INTERFACE_IMAGES.shard },
                    ],
                ],
            },
        },
        {
            titleId: 'guide.findElements.spawn.title',
            textId: 'guide.findElements.spawn.text',
            drawing: {
                theme: 'game',
                tiles: [{ image: ITEM_IMAGES.dragon_egg, isTarget: true }, ARROW, { image: MOB_IMAGES.dragon }],
            },
        },
        {
            titleId: 'guide.findElements.structure.title',
            textId: 'guide.findElements.structure.text',
            drawing: {
                theme: 'game',
                tiles: [{ image: ITEM_IMAGES.paper, isTarget: true }, ARROW, { image: STRUCTURE_IMAGES.tower }],
            },
        },
        {
            titleId: 'guide.findElements.craft.title',
            textId: 'guide.findElements.craft.text',
            drawing: {
                theme: 'game',
                titleId: 'guide.label.crafting',
                tiles: [
                    { image: INTERFACE_IMAGES.shard },
                    { image: ITEM_IMAGES.stick },
                    ARROW,
                    { image: INTERFACE_IMAGES.sword, isTarget: true },
                ],
            },
        },
    ],
};
