import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Icon } from '@/components/ui/Icon';

import { buildScene } from './buildScene';
import { ScenePicture, type Picture } from './ScenePicture';
import type { MechanicProps } from './useEditMechanic';

type PictureClusterProps = { pictures: Picture[]; width: number };

const CLUSTER_WIDTH_RATIO = 0.56;

/** Shows the mobs and items that the mechanic uses at the moment. The summary says the same in words. */
export function MechanicPreview({ mechanic }: MechanicProps) {
    const [centerSize, setCenterSize] = useState(0);
    const { left, center, right } = buildScene(mechanic);
    const clusterWidth = centerSize * CLUSTER_WIDTH_RATIO;

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        setCenterSize(Math.min(layout.height * 0.92, layout.width * 0.5));
    }

    return (
        <View aria-hidden onLayout={handleLayout} style={styles.scene}>
            {centerSize > 0 && (
                <>
                    <PictureCluster pictures={left} width={clusterWidth} />
                    <View style={{ marginHorizontal: -centerSize * 0.1 }}>
                        <ScenePicture picture={center} size={centerSize} />
                    </View>
                    {mechanic.template === 'rule' && right.length > 0 && <Icon source={ArrowRight} size={36} />}
                    <PictureCluster pictures={right} width={clusterWidth} />
                </>
            )}
        </View>
    );
}

function PictureCluster({ pictures, width }: PictureClusterProps) {
    if (pictures.length === 0) return null;

    const size = Math.floor(width * getSizeRatio(pictures.length));
    return (
        <View style={[styles.cluster, { width }]}>
            {pictures.map((picture, index) => (
                <ScenePicture key={index} picture={picture} size={size} />
            ))}
        </View>
    );
}

/** Up to two pictures form one column, and more form two. */
function getSizeRatio(pictureCount: number): number {
    if (pictureCount === 1) return 1;
    return pictureCount === 2 ? 0.8 : 0.5;
}

const styles = StyleSheet.create({
    scene: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    cluster: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
