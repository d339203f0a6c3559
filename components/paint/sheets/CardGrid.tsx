import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

type CardGridProps = PropsWithChildren<{ columnCount: number }>;

/** Lays out a few `PictureCard`s inside a sheet, which does the scrolling. */
export function CardGrid({ columnCount, children }: CardGridProps) {
    return (
        <View style={styles.grid}>
            {Children.map(children, (card) => (
                <View style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>{card}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { margin: -4, flexDirection: 'row', flexWrap: 'wrap' },
});
