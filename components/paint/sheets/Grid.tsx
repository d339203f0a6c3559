import { Children } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

type GridProps = ViewProps & { columnCount: number };

/** Lays out its children in columns of equal width. */
export function Grid({ columnCount, style, children, ...viewProps }: GridProps) {
    // Rounded down, so that a rounding error never wraps the last column.
    const columnPercent = Math.floor(10_000 / columnCount - 1) / 100;

    return (
        <View style={[styles.grid, style]} {...viewProps}>
            {Children.map(children, (child) => (
                <View style={{ width: `${columnPercent}%` }}>{child}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
