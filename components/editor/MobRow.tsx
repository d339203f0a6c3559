import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CategoryGradient } from '@/components/common/CategoryGradient';
import { MobImage } from '@/components/common/MobImage';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useOpenMod } from '@/context/OpenModContext';
import { getMobName } from '@/core/mod/mob/mobReference';
import type { Reference } from '@/core/mod/reference';
import { useTranslate } from '@/hooks/useTranslate';
import { MobPickerSheet } from '@/sheets/MobPickerSheet';

type MobRowProps = {
    mob: Reference;
    /** What the mob is for. */
    subtitle: string;
    /** Offers only the mod's own mobs. */
    isModOnly?: boolean;
    trailing?: ReactNode;
    onChange: (mob: Reference) => void;
};

/** Shows a mob, and opens the mob picker to replace it. */
export function MobRow({ mob, subtitle, isModOnly, trailing, onChange }: MobRowProps) {
    const translate = useTranslate();
    const mobName = getMobName(mob, useOpenMod(), translate);
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    return (
        <>
            <RowGroup>
                <ListRow
                    title={mobName}
                    subtitle={subtitle}
                    leading={
                        <CategoryGradient category="mob" style={styles.tile}>
                            <MobImage mob={mob} size={42} />
                        </CategoryGradient>
                    }
                    trailing={trailing}
                    onPress={() => setIsPickerOpen(true)}
                />
            </RowGroup>
            {isPickerOpen && (
                <MobPickerSheet
                    title={translate('mobPicker.pickMob')}
                    selectedKey={mob.id}
                    isModOnly={isModOnly}
                    onSelect={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    tile: { width: 48, height: 48 },
});
