import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

type RadialGlowProps = { color: string };

/** Fills its parent with a gradient from `color` at the centre to transparent at the edges. */
export const RadialGlow = memo(function RadialGlow({ color }: RadialGlowProps) {
    const gradientId = useId();

    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.glow]}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                <Defs>
                    <RadialGradient id={gradientId}>
                        <Stop offset={0} stopColor={color} />
                        <Stop offset={1} stopColor={color} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Rect width={100} height={100} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
});

const styles = StyleSheet.create({
    glow: { pointerEvents: 'none' },
});
