import Check from 'lucide-react-native/icons/check';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Feature } from '@/core/structure/features';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

import { ChestFields } from './ChestFields';
import type { FeatureFieldsProps } from './featureFieldsProps';
import { KeyDoorFields } from './KeyDoorFields';
import { RoomFields } from './RoomFields';
import { TrapFields } from './TrapFields';
import { getFeatureTitle } from '../describeFeature';

type FeatureSheetProps = FeatureFieldsProps & { feature: Feature; onClose: () => void };

export function FeatureSheet({ feature, onClose, ...fieldsProps }: FeatureSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);

    return (
        <Sheet controller={sheet} title={getFeatureTitle(feature, translate)}>
            {feature.type === 'room' && <RoomFields room={feature} {...fieldsProps} />}
            {feature.type === 'chest' && <ChestFields chest={feature.chest} {...fieldsProps} />}
            {feature.type === 'trap' && <TrapFields trap={feature.trap} {...fieldsProps} />}
            {feature.type === 'keyDoor' && <KeyDoorFields keyDoor={feature.keyDoor} {...fieldsProps} />}
            <Button
                label={translate('common.done')}
                icon={Check}
                variant="primary"
                onPress={() => sheet.dismissSheet()}
            />
        </Sheet>
    );
}
