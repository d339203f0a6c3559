import { StyleSheet, View } from 'react-native';

import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { ItemImage } from '@/components/common/ItemImage';
import { MobImage } from '@/components/common/MobImage';
import { AppText } from '@/components/ui/AppText';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { Notice } from '@/components/ui/Notice';
import { PictureCard } from '@/components/ui/PictureCard';
import { SquareImage } from '@/components/ui/SquareImage';
import { colors } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import { getMobName } from '@/core/mod/mob/mobReference';
import { setKeyHolder } from '@/core/mod/structure/keyEdits';
import type { Chest, KeyDoor } from '@/core/mod/structure/structureSchema';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

import type { FeatureFieldsProps } from './featureFieldsProps';
import { ProblemNotices } from './ProblemNotices';
import { KeyBadge } from '../KeyBadge';

const PICTURE_SIZE = 48;

export function KeyDoorFields({ keyDoor, floors, problems, editPlan }: FeatureFieldsProps & { keyDoor: KeyDoor }) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const cardWidth = useWindowSizeClass().isNarrow ? '33.3%' : '25%';
    const sections = floors
        .map(({ chests, residents }, index) => ({ floorNumber: index + 1, holders: [...chests, ...residents] }))
        .filter(({ holders }) => holders.length > 0);

    if (sections.length === 0) return <Notice tone="info" text={translate('structure.keyDoor.noHolders')} />;
    return (
        <>
            <FieldLabel
                label={translate('structure.keyDoor.chooseHolder')}
                leading={<KeyBadge color={keyDoor.color} size={32} />}
            />
            <ProblemNotices problems={problems} />
            {sections.map(({ floorNumber, holders }) => (
                <View key={floorNumber}>
                    <AppText role="heading" variant="smallLabel" color={colors.textMuted}>
                        {translate('structure.floor', { floorNumber })}
                    </AppText>
                    <View style={styles.grid}>
                        {holders.map((holder, index) => (
                            <View key={holder.id} style={{ width: cardWidth }}>
                                <PictureCard
                                    isCompact
                                    label={
                                        'mob' in holder
                                            ? getMobName(holder.mob, mod, translate)
                                            : translate('structure.chest.numbered', { chestNumber: index + 1 })
                                    }
                                    isSelected={holder.id === keyDoor.keyHolderId}
                                    onPress={() =>
                                        editPlan((plan) => setKeyHolder(plan.floors, keyDoor.color, holder.id))
                                    }
                                >
                                    {'mob' in holder ? (
                                        <MobImage mob={holder.mob} size={PICTURE_SIZE} />
                                    ) : (
                                        <ChestPicture chest={holder} />
                                    )}
                                    {holder.id === keyDoor.keyHolderId && (
                                        <View style={styles.key}>
                                            <KeyBadge color={keyDoor.color} size={24} />
                                        </View>
                                    )}
                                </PictureCard>
                            </View>
                        ))}
                    </View>
                </View>
            ))}
        </>
    );
}

/** The first loot entry tells the chests of a floor apart. */
function ChestPicture({ chest }: { chest: Chest }) {
    const firstEntry = chest.lootEntries.at(0);
    return (
        <View>
            <SquareImage source={ITEM_IMAGES.chest} size={PICTURE_SIZE} />
            <View style={styles.loot}>{firstEntry && <ItemImage item={firstEntry.item} size={28} />}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { marginHorizontal: -4, flexDirection: 'row', flexWrap: 'wrap' },
    key: { position: 'absolute', top: 2, right: 2 },
    loot: { position: 'absolute', right: -8, bottom: -4 },
});
