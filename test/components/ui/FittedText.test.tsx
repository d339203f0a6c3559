import { fireEvent, render, screen } from 'expo-router/testing-library';
import { PixelRatio } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';

it.each([
    [100, 14],
    [30, 10],
    [15, 9],
])('fits three full-width characters into a width of %d with a font size of %d', (width, fontSize) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
    render(
        <FittedText isSingleLine variant="smallLabel">
            ゾンビ
        </FittedText>,
    );

    fireEvent(screen.getByText('ゾンビ'), 'layout', { nativeEvent: { layout: { width } } });

    expect(screen.getByText('ゾンビ')).toHaveStyle({ fontSize });
});
