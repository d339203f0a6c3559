import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { radii } from '@/components/ui/theme';
import { CATEGORY_GRADIENTS, type ElementCategory } from '@/core/thumbnail/elementCategory';

type CategoryGradientProps = ViewProps & { category: ElementCategory };

/** A rounded tile in the colours of `category` that centres its children. */
export function CategoryGradient({ category, style, ...viewProps }: CategoryGradientProps) {
    return <LinearGradient colors={CATEGORY_GRADIENTS[category]} style={[styles.tile, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    tile: { borderRadius: radii.small, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
