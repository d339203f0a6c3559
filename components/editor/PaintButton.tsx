import { router } from 'expo-router';
import Paintbrush from 'lucide-react-native/icons/paintbrush';

import { getPaintRoute } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import type { ButtonVariant } from '@/components/ui/buttonColors';
import { useOpenMod } from '@/context/OpenModContext';
import { useTranslate } from '@/hooks/useTranslate';

type PaintButtonProps = { elementId: string; field: string; variant?: ButtonVariant; isDisabled?: boolean };

export function PaintButton({ elementId, field, variant, isDisabled }: PaintButtonProps) {
    const translate = useTranslate();
    const route = getPaintRoute(useOpenMod().id, elementId, field);
    return (
        <Button
            isFlexible
            label={translate('common.paint')}
            icon={Paintbrush}
            variant={variant}
            isDisabled={isDisabled}
            onPress={() => router.navigate(route)}
        />
    );
}
