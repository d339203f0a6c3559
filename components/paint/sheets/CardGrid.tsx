import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_FOUR_COLUMN_WINDOW_WIDTH = 375;

/** Lays out a few `PictureCard`s inside a sheet, which does the scrolling. */
export function CardGrid({ children }: PropsWithChildren) {
    const maxColumnCount = useWindowDimensions().width < MIN_FOUR_COLUMN_WINDOW_WIDTH ? 3 : 4;
    const columnCount = Math.min(Children.count(children), maxColumnCount);
    // Rounded down, so that a rounding error never wraps the last column.
    const columnPercent = Math.floor(1000 / columnCount) / 10;

    return (
        <View style={styles.grid}>
            {Children.map(children, (card) => (
                <View style={{ width: `${columnPercent}%` }}>{card}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { margin: -4, flexDirection: 'row', flexWrap: 'wrap' },
});
