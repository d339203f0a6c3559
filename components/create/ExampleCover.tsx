import { Image, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { EXAMPLE_IMAGES } from '@/assets/generated/exampleImages';
import { CategoryGradient } from '@/components/common/CategoryGradient';
import { radii } from '@/components/ui/theme';
import { EXAMPLE_CATEGORIES, type ExampleId } from '@/core/catalog/examples/exampleIds';

type ExampleCoverProps = {
    exampleId: ExampleId;
    /** Sets the size. */
    style: StyleProp<ViewStyle>;
};

export function ExampleCover({ exampleId, style }: ExampleCoverProps) {
    return (
        <CategoryGradient category={EXAMPLE_CATEGORIES[exampleId]} style={[styles.cover, style]}>
            <Image
                aria-hidden
                source={EXAMPLE_IMAGES[exampleId]}
                fadeDuration={0}
                resizeMode="contain"
                style={styles.image}
            />
        </CategoryGradient>
    );
}

const styles = StyleSheet.create({
    cover: { borderRadius: radii.medium },
    image: { position: 'absolute', width: '100%', height: '100%' },
});
