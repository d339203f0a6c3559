import Check from 'lucide-react-native/icons/check';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';

import { MOB_IMAGES } from '@/assets/generated/mobImages';

import { ACTIVATE_PACK_DRAWING, RESOURCE_PACK_DRAWING } from './sharedContent';
import type { Guide } from '../guide';

export const troubleshootGuide: Guide = {
    id: 'troubleshoot',
    image: MOB_IMAGES.creeper,
    category: 'weapon',
    relatedGuideIds: ['activate', 'update'],
    steps: [
        {
            titleId: 'guide.troubleshoot.import.title',
            textId: 'guide.troubleshoot.import.text',
            drawing: {
                theme: 'app',
                titleId: 'play.sent.title',
                rows: [
                    [
                        { labelId: 'play.sent.sendAgain', icon: Send, isTarget: true },
                        { labelId: 'common.done', icon: Check },
                    ],
                ],
            },
        },
        {
            platform: 'android',
            titleId: 'guide.troubleshoot.gameVersion.title',
            textId: 'guide.troubleshoot.gameVersion.android',
            drawing: {
                theme: 'system',
                titleId: 'guide.label.androidStore',
                rows: [
                    [
                        { labelId: 'guide.label.game', icon: Gamepad2 },
                        { labelId: 'guide.label.update', isTarget: true },
                    ],
                ],
            },
        },
        {
            platform: 'ios',
            titleId: 'guide.troubleshoot.gameVersion.title',
            textId: 'guide.troubleshoot.gameVersion.ios',
            drawing: {
                theme: 'system',
                titleId: 'guide.label.iosStore',
                rows: [
                    [
                        { labelId: 'guide.label.game', icon: Gamepad2 },
                        { labelId: 'guide.label.update', isTarget: true },
                    ],
                ],
            },
        },
        {
            titleId: 'guide.troubleshoot.inactive.title',
            textId: 'guide.troubleshoot.inactive.text',
            drawing: ACTIVATE_PACK_DRAWING,
        },
        {
            titleId: 'guide.troubleshoot.invisible.title',
            textId: 'guide.troubleshoot.invisible.text',
            drawing: RESOURCE_PACK_DRAWING,
        },
        {
            titleId: 'guide.troubleshoot.peaceful.title',
            textId: 'guide.troubleshoot.peaceful.text',
            drawing: {
                theme: 'game',
                titleId: 'guide.label.difficulty',
                rows: [[{ labelId: 'guide.label.peaceful' }, { labelId: 'guide.label.normal', isTarget: true }]],
            },
        },
        {
            titleId: 'guide.troubleshoot.outdated.title',
            textId: 'guide.troubleshoot.outdated.text',
            drawing: {
                theme: 'game',
                titleId: 'guide.label.behaviorPacks',
                rows: [
                    [{ labelId: 'guide.label.oldPack', icon: X }],
                    [{ labelId: 'guide.label.newPack', icon: Check }],
                ],
            },
        },
    ],
};
