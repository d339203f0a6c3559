import type { PropsWithChildren } from 'react';

import { PLAN_IMAGES } from '@/assets/generated/planImages';
import { Illustration } from '@/components/ui/Illustration';
import { SquareImage } from '@/components/ui/SquareImage';
import { StateMessage } from '@/components/ui/StateMessage';
import { useTranslate } from '@/hooks/useTranslate';

export function NoPartsMessage({ children }: PropsWithChildren) {
    const translate = useTranslate();

    return (
        <StateMessage
            illustration={
                <Illustration>
                    <SquareImage source={PLAN_IMAGES.singleBox} size={110} />
                </Illustration>
            }
            title={translate('creature.empty.title')}
            description={translate('creature.empty.description')}
        >
            {children}
        </StateMessage>
    );
}
