import Folder from 'lucide-react-native/icons/folder';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';

import { MOB_IMAGES } from '@/assets/generated/mobImages';

import { IMPORTED_DRAWING } from './sharedContent';
import type { Drawing, Guide } from '../guide';

const SHARE_SHEET_DRAWING: Drawing = {
    theme: 'system',
    titleId: 'guide.label.share',
    tiles: [
        { labelId: 'guide.label.messages', icon: MessageCircle, isTarget: true },
        { labelId: 'guide.label.mail', icon: Mail },
        { labelId: 'guide.label.files', icon: Folder },
    ],
};

export const shareGuide: Guide = {
    id: 'share',
    image: MOB_IMAGES.parrot,
    category: 'questItem',
    relatedGuideIds: ['activate', 'backup'],
    steps: [
        {
            titleId: 'guide.share.file.title',
            textId: 'guide.share.file.text',
            drawing: {
                theme: 'app',
                titleId: 'mod.title',
                rows: [
                    [{ labelId: 'guide.label.modName', image: MOB_IMAGES.dragon }],
                    [
                        { labelId: 'check.title', icon: ListChecks },
                        { labelId: 'play.share', icon: Share2, isTarget: true },
                    ],
                ],
            },
        },
        {
            platform: 'android',
            titleId: 'guide.share.send.title',
            textId: 'guide.share.send.android',
            drawing: SHARE_SHEET_DRAWING,
        },
        {
            platform: 'ios',
            titleId: 'guide.share.send.title',
            textId: 'guide.share.send.ios',
            drawing: SHARE_SHEET_DRAWING,
        },
        {
            titleId: 'guide.share.open.title',
            textId: 'guide.share.open.text',
            drawing: IMPORTED_DRAWING,
        },
        {
            titleId: 'guide.share.rename.title',
            textId: 'guide.share.rename.text',
            drawing: {
                theme: 'system',
                titleId: 'guide.label.files',
                rows: [
                    [{ labelId: 'guide.label.renamedFile', icon: X }],
                    [{ labelId: 'guide.label.addonFile', icon: Pencil, isTarget: true }],
                ],
            },
        },
        {
            titleId: 'guide.share.join.title',
            textId: 'guide.share.join.text',
            drawing: {
                theme: 'game',
                titleId: 'guide.label.friends',
                rows: [
                    [
                        { labelId: 'guide.label.world', icon: Users },
                        { labelId: 'guide.label.join', isTarget: true },
                    ],
                ],
            },
        },
    ],
};
