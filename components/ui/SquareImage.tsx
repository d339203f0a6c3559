import { memo } from 'react';
import { Image, type ImageSourcePropType, type ImageStyle, type StyleProp } from 'react-native';

type SquareImageProps = { source: ImageSourcePropType; size: number; style?: StyleProp<ImageStyle> };

/** A decorative image. The text or control beside it carries the accessible name. */
export const SquareImage = memo(function SquareImage({ source, size, style }: SquareImageProps) {
    return (
        <Image
            aria-hidden
            source={source}
            fadeDuration={0}
            resizeMode="contain"
            style={[{ width: size, height: size }, style]}
        />
    );
});
