import { NameField } from '@/components/editor/NameField';

import { MobBaseField } from './MobBaseField';
import { MobSkinField } from './MobSkinField';
import { useEditMob, type MobProps } from './useEditMob';

export function MobAppearanceFields({ mob }: MobProps) {
    const { setFields } = useEditMob(mob);

    return (
        <>
            <MobSkinField mob={mob} />
            <NameField value={mob.displayName} onChange={(displayName) => setFields({ displayName })} />
            <MobBaseField mob={mob} />
        </>
    );
}
