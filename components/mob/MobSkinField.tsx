import { FormField } from '@/components/editor/EditorForm';
import { TextureCard } from '@/components/editor/TextureCard';
import { applyDefaultSkin } from '@/core/mod/mob/mobEdits';
import { useTranslate } from '@/hooks/useTranslate';

import { useEditMob, type MobProps } from './useEditMob';

export function MobSkinField({ mob }: MobProps) {
    const translate = useTranslate();
    const { editElement } = useEditMob(mob);

    return (
        <FormField name="skin" areProblemsHidden={mob.skin === null}>
            <TextureCard
                elementId={mob.id}
                field="skin"
                label={translate('mobEditor.skin')}
                texture={mob.skin}
                onUseDefault={() => editElement(applyDefaultSkin)}
            />
        </FormField>
    );
}
