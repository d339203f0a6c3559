import { NameField } from '@/components/editor/NameField';
import { TextureField } from '@/components/editor/TextureField';
import { applyDefaultSkin } from '@/core/mod/mob/mobEdits';
import { useTranslate } from '@/hooks/useTranslate';

import { MobBaseField } from './MobBaseField';
import { MobBodyField } from './MobBodyField';
import { useEditMob, type MobProps } from './useEditMob';

export function MobAppearanceFields({ mob }: MobProps) {
    const translate = useTranslate();
    const { editElement, setFields } = useEditMob(mob);

    return (
        <>
            <TextureField
                elementId={mob.id}
                field="skin"
                label={translate('mobEditor.skin')}
                texture={mob.skin}
                onUseDefault={() => editElement(applyDefaultSkin)}
            />
            <NameField value={mob.displayName} onChange={(displayName) => setFields({ displayName })} />
            <MobBodyField mob={mob} />
            <MobBaseField mob={mob} />
        </>
    );
}
