import { router } from 'expo-router';
import Earth from 'lucide-react-native/icons/earth';
import ListChecks from 'lucide-react-native/icons/list-checks';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import { getCheckRoute } from '@/components/shell/navigation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useOpenMod } from '@/context/OpenModContext';
import type { Problem } from '@/core/check/problem';
import { useEditMod } from '@/hooks/mutations/useEditMod';
import type { PlayTarget } from '@/hooks/usePlayFlow';
import type { SheetController } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

type BlockedStepProps = {
    target: PlayTarget;
    errors: Problem[];
    dismissSheet: SheetController['dismissSheet'];
    onRetry: (target: PlayTarget) => void;
};

const MAX_LISTED_ERROR_COUNT = 3;

export function BlockedStep({ target, errors, dismissSheet, onRetry }: BlockedStepProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const editMod = useEditMod(mod.id);
    const canFixAll = errors.every(({ fix }) => fix);

    function fixErrorsAndRetry(retryTarget: PlayTarget): void {
        editMod((draft, context) => errors.forEach(({ fix }) => fix?.edit(draft, context)));
        onRetry(retryTarget);
    }

    return (
        <>
            <AppText role="heading" variant="title">
                {translate('play.blocked.title', { count: errors.length })}
            </AppText>
            {errors.slice(0, MAX_LISTED_ERROR_COUNT).map(({ titleId, values }, index) => (
                <Notice key={index} tone="error" text={translate(titleId, values)} />
            ))}
            {canFixAll && (
                <Button
                    label={translate(`play.blocked.fixAll.${target}`)}
                    icon={WandSparkles}
                    variant="play"
                    onPress={() => fixErrorsAndRetry(target)}
                />
            )}
            {canFixAll && target === 'game' && (
                <Button
                    label={translate('play.blocked.fixAll.world')}
                    icon={Earth}
                    onPress={() => fixErrorsAndRetry('world')}
                />
            )}
            <Button
                label={translate('check.showMe')}
                icon={ListChecks}
                variant={canFixAll ? 'secondary' : 'primary'}
                onPress={() => dismissSheet(() => router.navigate(getCheckRoute(mod.id)))}
            />
        </>
    );
}
