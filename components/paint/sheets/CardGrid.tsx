import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Grid } from './Grid';

const MIN_FOUR_COLUMN_WINDOW_WIDTH = 375;

/** Lays out a few `PictureCard`s inside a sheet, which does the scrolling. */
export function CardGrid({ children }: PropsWithChildren) {
    const maxColumnCount = useWindowDimensions().width < MIN_FOUR_COLUMN_WINDOW_WIDTH ? 3 : 4;

    return (
        <Grid columnCount={Math.min(Children.count(children), maxColumnCount)} style={styles.grid}>
            {children}
        </Grid>
    );
}

const styles = StyleSheet.create({
    grid: { margin: -4 },
});
