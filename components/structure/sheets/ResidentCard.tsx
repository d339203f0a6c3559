import Users from 'lucide-react-native/icons/users';
import { useIntl } from 'react-intl';
import { StyleSheet } from 'react-native';

import { MobRow } from '@/components/editor/MobRow';
import { RemoveButton } from '@/components/editor/RemoveButton';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SliderField } from '@/components/ui/SliderField';
import { accentColors } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import { getMobName } from '@/core/mod/mob/mobReference';
import { RESIDENT_COUNT_RANGE, type Floor, type Resident } from '@/core/mod/structure/structureSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { HeldKeys } from './HeldKeys';

type ResidentCardProps = {
    resident: Resident;
    floors: Floor[];
    onChange: (fields: Partial<Resident>) => void;
    onRemove: () => void;
};

export function ResidentCard({ resident, floors, onChange, onRemove }: ResidentCardProps) {
    const intl = useIntl();
    const translate = useTranslate();
    const name = getMobName(resident.mob, useOpenMod(), translate);

    return (
        <Card style={styles.card}>
            <MobRow
                mob={resident.mob}
                subtitle={translate('common.tapToChange')}
                trailing={<RemoveButton name={name} onPress={onRemove} />}
                onChange={(mob) => onChange({ mob })}
            />
            <SliderField
                label={translate('structure.resident.count')}
                leading={<Icon source={Users} color={accentColors.green} />}
                color={accentColors.green}
                range={RESIDENT_COUNT_RANGE}
                value={resident.count}
                formatValue={(count) => intl.formatNumber(count)}
                onChange={(count) => onChange({ count })}
            />
            <HeldKeys floors={floors} holderId={resident.id} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0 },
});
