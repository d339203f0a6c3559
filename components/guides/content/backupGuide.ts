import Archive from 'lucide-react-native/icons/archive';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { INTERFACE_IMAGES } from '@/assets/generated/interfaceImages';
import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { MOB_IMAGES } from '@/assets/generated/mobImages';

import { ARROW } from './sharedContent';
import type { Guide } from '../guide';

export const backupGuide: Guide = {
    id: 'backup',
    image: ITEM_IMAGES.chest,
    category: 'block',
    warningId: 'guide.backup.warning',
    relatedGuideIds: ['share', 'troubleshoot'],
    steps: [
        {
            titleId: 'guide.backup.start.title',
            textId: 'guide.backup.start.text',
            drawing: {
                theme: 'app',
                titleId: 'tab.profile',
                rows: [
                    [{ labelId: 'backup.title', image: ITEM_IMAGES.chest }],
                    [{ labelId: 'backup.start', icon: Archive, isTarget: true }],
                ],
            },
        },
        {
            platform: 'android',
            titleId: 'guide.backup.save.title',
            textId: 'guide.backup.save.android',
            drawing: {
                theme: 'system',
                titleId: 'guide.label.downloads',
                rows: [
                    [{ labelId: 'guide.label.backupFile', icon: FileArchive }],
                    [{ labelId: 'guide.label.save', isTarget: true }],
                ],
            },
        },
        {
            platform: 'ios',
            titleId: 'guide.backup.save.title',
            textId: 'guide.backup.save.ios',
            drawing: {
                theme: 'system',
                titleId: 'guide.label.iosFolder',
                rows: [
                    [{ labelId: 'guide.label.backupFile', icon: FileArchive }],
                    [{ labelId: 'guide.label.save', isTarget: true }],
                ],
            },
        },
        {
            titleId: 'guide.backup.copy.title',
            textId: 'guide.backup.copy.text',
            drawing: {
                theme: 'system',
                tiles: [
                    { labelId: 'guide.label.phone', icon: Smartphone },
                    ARROW,
                    { labelId: 'guide.label.computer', icon: Laptop },
                ],
            },
        },
        {
            titleId: 'guide.backup.restore.title',
            textId: 'guide.backup.restore.text',
            drawing: {
                theme: 'app',
                titleId: 'restore.title',
                tiles: [{ image: MOB_IMAGES.dragon }, { image: MOB_IMAGES.fox }, { image: INTERFACE_IMAGES.sword }],
                rows: [[{ labelId: 'restore.pick', icon: FolderOpen, isTarget: true }]],
            },
        },
    ],
};
