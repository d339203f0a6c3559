import { StyleSheet, View, type ImageSourcePropType } from 'react-native';

import { EffectIcon } from '@/components/common/EffectIcon';
import { ItemImage } from '@/components/common/ItemImage';
import { MobImage } from '@/components/common/MobImage';
import { AppText } from '@/components/ui/AppText';
import { IconTile, type ColoredIcon } from '@/components/ui/IconTile';
import { SquareImage } from '@/components/ui/SquareImage';
import { colors, radii } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import type { EffectId } from '@/core/mod/effectSchema';
import { findModMob } from '@/core/mod/mob/mobReference';
import type { Mod } from '@/core/mod/modSchema';
import type { Reference } from '@/core/mod/reference';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

type Subject =
    { mob: Reference } | { item: Reference } | { effectId: EffectId } | { image: ImageSourcePropType } | ColoredIcon;

/** A `count` above 1 is shown as a badge. */
export type Picture = Subject & { count?: number };

type ScenePictureProps = { picture: Picture; size: number };

export function ScenePicture({ picture, size }: ScenePictureProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const { isWide } = useWindowSizeClass();
    const { count = 1 } = picture;

    return (
        <View style={[styles.frame, { width: size, height: size }]}>
            <SubjectImage picture={picture} size={Math.round(size * getSizeRatio(picture, mod))} />
            {count > 1 && (
                <View style={styles.badge}>
                    <AppText variant={isWide ? 'title' : 'smallLabel'}>
                        {translate('mechanic.times', { count })}
                    </AppText>
                </View>
            )}
        </View>
    );
}

/** A mob leaves much of its square empty and an icon fills it, so each is scaled to look as large as a sprite. */
function getSizeRatio(picture: Picture, mod: Mod): number {
    if ('mob' in picture && (picture.mob.source === 'vanilla' || findModMob(picture.mob, mod))) return 1;
    return 'item' in picture || 'image' in picture ? 0.72 : 0.6;
}

function SubjectImage({ picture, size }: ScenePictureProps) {
    if ('mob' in picture) return <MobImage mob={picture.mob} size={size} />;
    if ('item' in picture) return <ItemImage item={picture.item} size={size} />;
    if ('effectId' in picture) return <EffectIcon effectId={picture.effectId} size={size} />;
    if ('image' in picture) return <SquareImage source={picture.image} size={size} />;
    return <IconTile icon={picture.icon} color={picture.color} size={size} />;
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center' },
    badge: {
        position: 'absolute',
        right: '14%',
        bottom: '4%',
        paddingHorizontal: 7,
        paddingVertical: 2,
        borderRadius: radii.pill,
        backgroundColor: colors.overlay,
    },
});
