import { StyleSheet, View, type ImageSourcePropType } from 'react-native';

import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import type { IconSource } from './Icon';
import { IconBadge } from './IconBadge';
import { Illustration } from './Illustration';
import { SquareImage } from './SquareImage';
import { colors, radii } from './theme';

export type FailureArt = { image: ImageSourcePropType; icon: IconSource };

type FailureIllustrationProps = FailureArt & { tone: 'warning' | 'error' };

/** A picture of what failed, with `icon` at its corner. */
export function FailureIllustration({ image, icon, tone }: FailureIllustrationProps) {
    const { isShort } = useWindowSizeClass();

    return (
        <Illustration tone={tone}>
            <View>
                <SquareImage source={image} size={isShort ? 72 : 104} />
                <View style={styles.badge}>
                    <IconBadge icon={icon} tone={tone} size={isShort ? 32 : 40} />
                </View>
            </View>
        </Illustration>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        right: -16,
        bottom: -8,
        padding: 3,
        borderRadius: radii.pill,
        backgroundColor: colors.background,
    },
});
