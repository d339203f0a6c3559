import { StyleSheet, View } from 'react-native';

import { PART_IMAGES } from '@/assets/generated/partImages';
import { PictureCard } from '@/components/ui/PictureCard';
import { Sheet } from '@/components/ui/Sheet';
import { SquareImage } from '@/components/ui/SquareImage';
import { LIMB_TYPES } from '@/core/mod/creature/addPart';
import { PART_TYPES, type PartType } from '@/core/model/modelSchema';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

type AddPartSheetProps = { onSelect: (type: PartType) => void; onClose: () => void };

export function AddPartSheet({ onSelect, onClose }: AddPartSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);
    const { isNarrow } = useWindowSizeClass();

    return (
        <Sheet controller={sheet} title={translate('creature.add.title')}>
            <View style={styles.grid}>
                {PART_TYPES.map((type) => (
                    <View key={type} style={styles.cell}>
                        <PictureCard
                            label={translate(`partType.${type}.${LIMB_TYPES.includes(type) ? 'pair' : 'single'}`)}
                            onPress={() => sheet.dismissSheet(() => onSelect(type))}
                        >
                            <SquareImage source={PART_IMAGES[type]} size={isNarrow ? 56 : 68} />
                        </PictureCard>
                    </View>
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
    cell: { flexGrow: 1, flexBasis: '24%' },
});
