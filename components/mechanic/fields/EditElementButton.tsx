import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';

import { getElementRoute } from '@/components/shell/navigation';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenMod } from '@/context/OpenModContext';
import type { ModElement } from '@/core/mod/elementSchema';
import { useTranslate } from '@/hooks/useTranslate';

type EditElementButtonProps = { element: ModElement };

export function EditElementButton({ element }: EditElementButtonProps) {
    const translate = useTranslate();
    // With a field in its route, that editor's Done button returns here.
    const route = getElementRoute(useOpenMod().id, element.id, 'displayName');
    return (
        <IconButton
            label={translate('mechanic.editElement', { name: element.displayName })}
            icon={Pencil}
            variant="muted"
            // A singular route is on the stack once, even after a double tap.
            onPress={() => router.push(route, { dangerouslySingular: true })}
        />
    );
}
