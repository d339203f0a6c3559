import { memo } from 'react';
import { Path } from 'react-native-svg';

import type { PlanShape } from './planShapes';

export function ShapeList({ shapes }: { shapes: PlanShape[] }) {
    return shapes.map((shape, index) => shape.path !== '' && <ShapePath key={index} {...shape} />);
}

const ShapePath = memo(function ShapePath({ path, fill = 'none', stroke, strokeWidth = 1.6 }: PlanShape) {
    return (
        <Path
            d={path}
            fill={fill}
            stroke={stroke}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    );
});
