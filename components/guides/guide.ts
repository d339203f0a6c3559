import type { ImageSourcePropType } from 'react-native';

import type { GuideId } from '@/components/shell/guideIds';
import type { IconSource } from '@/components/ui/Icon';
import type { MessageId } from '@/core/text/message';
import type { ElementCategory } from '@/core/thumbnail/elementCategory';

type GuidePlatform = 'android' | 'ios';

export type DrawnControl = {
    labelId?: MessageId;
    icon?: IconSource;
    image?: ImageSourcePropType;
    /** Marks the control that the step tells the user to tap. */
    isTarget?: boolean;
    /** Replaces the colours of the theme: `play` is the app's green button, and `bare` has no background. */
    variant?: 'play' | 'bare';
};

/** A simplified menu of this app, the game or the operating system. */
export type Drawing = {
    theme: 'app' | 'game' | 'system';
    titleId?: MessageId;
    /** One row of large controls, each with its picture above its label. */
    tiles?: DrawnControl[];
    /** Rows of buttons, below the tiles. */
    rows?: DrawnControl[][];
};

export type GuideStep = {
    titleId: MessageId;
    textId: MessageId;
    drawing: Drawing;
    /** Limits the step to one platform. */
    platform?: GuidePlatform;
};

export type Guide = {
    id: GuideId;
    image: ImageSourcePropType;
    /** Selects the gradient behind `image`. */
    category: ElementCategory;
    warningId?: MessageId;
    steps: GuideStep[];
    relatedGuideIds: GuideId[];
};

export function listGuideSteps({ steps }: Guide, platform: GuidePlatform): GuideStep[] {
    return steps.filter((step) => step.platform === undefined || step.platform === platform);
}
