import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Folder from 'lucide-react-native/icons/folder';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';

import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { MOB_IMAGES } from '@/assets/generated/mobImages';

import type { Drawing, DrawnControl, GuideStep } from '../guide';

export const ARROW: DrawnControl = { icon: ArrowRight, variant: 'bare' };

export const PLAY_BUTTON_DRAWING: Drawing = {
    theme: 'app',
    titleId: 'mod.title',
    rows: [
        [{ labelId: 'guide.label.modName', image: MOB_IMAGES.dragon }],
        [{ labelId: 'play.game', icon: Play, variant: 'play', isTarget: true }],
    ],
};

export const IMPORTED_DRAWING: Drawing = {
    theme: 'game',
    titleId: 'guide.label.game',
    rows: [[{ labelId: 'guide.label.imported', icon: Check }]],
};

export const EDIT_WORLD_DRAWING: Drawing = {
    theme: 'game',
    titleId: 'guide.label.play',
    rows: [
        [{ labelId: 'guide.label.createWorld', icon: Plus }],
        [
            { labelId: 'guide.label.world', image: ITEM_IMAGES.grass_block },
            { icon: Pencil, isTarget: true },
        ],
    ],
};

export const ACTIVATE_PACK_DRAWING: Drawing = {
    theme: 'game',
    titleId: 'guide.label.behaviorPacks',
    rows: [
        [
            { labelId: 'guide.label.oldPack', image: MOB_IMAGES.dragon },
            { labelId: 'guide.label.activate', isTarget: true },
        ],
    ],
};

export const RESOURCE_PACK_DRAWING: Drawing = {
    theme: 'game',
    titleId: 'guide.label.resourcePacks',
    rows: [
        [{ labelId: 'guide.label.active', isTarget: true }, { labelId: 'guide.label.available' }],
        [{ labelId: 'guide.label.oldPack', image: MOB_IMAGES.dragon }, { icon: Check }],
    ],
};

export const PICK_GAME_STEP: GuideStep = {
    platform: 'ios',
    titleId: 'guide.common.pickGame.title',
    textId: 'guide.common.pickGame.ios',
    drawing: {
        theme: 'system',
        titleId: 'guide.label.share',
        tiles: [
            { labelId: 'guide.label.messages', icon: MessageCircle },
            { labelId: 'guide.label.game', icon: Gamepad2, isTarget: true },
            { labelId: 'guide.label.files', icon: Folder },
        ],
    },
};
