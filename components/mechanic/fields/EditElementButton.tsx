import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';

import { getElementRoute } from '@/components/shell/navigation';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenMod } from '@/context/OpenModContext';
import { findElement } from '@/core/mod/elementEdits';
import type { Reference } from '@/core/mod/reference';
import { useTranslate } from '@/hooks/useTranslate';

type EditElementButtonProps = { reference: Reference };

/** Opens the editor of the element that `reference` names. Renders nothing for a vanilla or deleted one. */
export function EditElementButton({ reference }: EditElementButtonProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const element = findElement(mod, reference.id);
    if (!element) return null;

    // With a field in its route, that editor's Done button returns here.
    const route = getElementRoute(mod.id, element.id, 'displayName');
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
