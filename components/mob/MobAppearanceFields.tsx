import { NameField } from '@/components/editor/NameField';

import { MobBaseField } from './MobBaseField';
import { MobBodyField } from './MobBodyField';
import { MobSkinField } from './MobSkinField';
import { useEditMob, type MobProps } from './useEditMob';

export function MobAppearanceFields({ mob }: MobProps) {
    const { setFields } = useEditMob(mob);

    return (
        <>
            <MobSkinField mob={mob} />
            <NameField value={mob.displayName} onChange={(displayName) => setFields({ displayName })} />
            <MobBodyField mob={mob} />
            <MobBaseField mob={mob} />
        </>
    );
}
