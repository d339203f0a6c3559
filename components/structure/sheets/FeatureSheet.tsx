import type { Feature } from '@/core/structure/features';
import { useTranslate } from '@/hooks/useTranslate';

import { ChestFields } from './ChestFields';
import type { FeatureFieldsProps } from './featureFieldsProps';
import { FieldsSheet } from './FieldsSheet';
import { KeyDoorFields } from './KeyDoorFields';
import { RoomFields } from './RoomFields';
import { TrapFields } from './TrapFields';
import { getFeatureTitle } from '../describeFeature';

type FeatureSheetProps = FeatureFieldsProps & { feature: Feature; onClose: () => void };

export function FeatureSheet({ feature, onClose, ...fieldsProps }: FeatureSheetProps) {
    const translate = useTranslate();

    return (
        <FieldsSheet title={getFeatureTitle(feature, translate)} onClose={onClose}>
            {feature.type === 'room' && <RoomFields room={feature} {...fieldsProps} />}
            {feature.type === 'chest' && <ChestFields chest={feature.chest} {...fieldsProps} />}
            {feature.type === 'trap' && <TrapFields trap={feature.trap} {...fieldsProps} />}
            {feature.type === 'keyDoor' && <KeyDoorFields keyDoor={feature.keyDoor} {...fieldsProps} />}
        </FieldsSheet>
    );
}
