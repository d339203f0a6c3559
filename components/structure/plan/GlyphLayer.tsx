import { Path, type PathProps } from 'react-native-svg';

import { createGlyphPath, type Glyph } from './planPaths';

type GlyphLayerProps = Pick<PathProps, 'fill' | 'stroke'> & { cellIndices: number[]; glyph: Glyph };

/** Draws `glyph` in any number of cells as a single SVG element. */
export function GlyphLayer({ cellIndices, glyph, fill = 'none', ...pathProps }: GlyphLayerProps) {
    if (cellIndices.length === 0) return null;
    return (
        <Path
            d={createGlyphPath(cellIndices, glyph)}
            fill={fill}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...pathProps}
        />
    );
}
