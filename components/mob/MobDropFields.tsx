import { DropFields } from '@/components/editor/DropFields';
import { useTranslate } from '@/hooks/useTranslate';

import { useEditMob, type MobProps } from './useEditMob';

export function MobDropFields({ mob }: MobProps) {
    const translate = useTranslate();
    const { setFields } = useEditMob(mob);
    return (
        <DropFields
            drops={mob.drops}
            emptyText={translate('mobEditor.noDrops')}
            onChange={(drops) => setFields({ drops })}
        />
    );
}
