import Armchair from 'lucide-react-native/icons/armchair';
import Feather from 'lucide-react-native/icons/feather';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower-2';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Shield from 'lucide-react-native/icons/shield';
import Skull from 'lucide-react-native/icons/skull';
import Sun from 'lucide-react-native/icons/sun';

import { FormField } from '@/components/editor/EditorForm';
import { ItemRow } from '@/components/editor/ItemRow';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { RadioCards } from '@/components/ui/RadioCards';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { accentColors } from '@/components/ui/theme';
import { BEHAVIORS, LOCOMOTIONS } from '@/core/mod/mob/mobSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { MobAttackFields } from './MobAttackFields';
import { MobSoundFields } from './MobSoundFields';
import { MobSpawnFields } from './MobSpawnFields';
import { useEditMob, type MobProps } from './useEditMob';

const BEHAVIOR_ICONS = {
    hostile: { icon: Skull, iconColor: accentColors.red },
    neutral: { icon: Shield, iconColor: accentColors.orange },
    peaceful: { icon: Flower, iconColor: accentColors.green },
    tameable: { icon: PawPrint, iconColor: accentColors.purple },
};

const SWITCH_ICONS = {
    burnsInDaylight: { icon: Sun, iconColor: accentColors.orange },
    canFly: { icon: Feather, iconColor: accentColors.blue },
    isRideable: { icon: Armchair, iconColor: accentColors.purple },
    isFireImmune: { icon: Flame, iconColor: accentColors.red },
};

export function MobBehaviorFields({ mob }: MobProps) {
    const translate = useTranslate();
    const { setFields } = useEditMob(mob);

    function renderSwitch(field: keyof typeof SWITCH_ICONS) {
        return (
            <FormField name={field}>
                <SwitchRow
                    {...SWITCH_ICONS[field]}
                    label={translate(`mobEditor.${field}`)}
                    description={translate(`mobEditor.${field}.description`)}
                    value={mob[field]}
                    onChange={(value) => setFields({ [field]: value })}
                />
            </FormField>
        );
    }

    return (
        <>
            <FormField name="behavior">
                <RadioCards
                    label={translate('editorTab.behavior')}
                    options={BEHAVIORS.map((value) => ({
                        ...BEHAVIOR_ICONS[value],
                        value,
                        label: translate(`behavior.${value}`),
                        description: translate(`behavior.${value}.description`),
                    }))}
                    value={mob.behavior}
                    onChange={(behavior) => setFields({ behavior })}
                />
            </FormField>
            {mob.behavior === 'tameable' && (
                <FormField name="tameItem">
                    <ItemRow
                        item={mob.tameItem}
                        subtitle={translate('mobEditor.tameItem')}
                        onChange={(tameItem) => setFields({ tameItem })}
                    />
                </FormField>
            )}
            {renderSwitch('burnsInDaylight')}
            {renderSwitch('canFly')}
            {!mob.canFly && (
                <ChoiceField
                    label={translate('locomotion.label')}
                    options={LOCOMOTIONS.map((value) => ({ value, label: translate(`locomotion.${value}`) }))}
                    value={mob.locomotion}
                    onSelect={(locomotion) => setFields({ locomotion })}
                />
            )}
            {renderSwitch('isRideable')}
            {renderSwitch('isFireImmune')}
            <MobAttackFields mob={mob} />
            <MobSoundFields mob={mob} />
            <MobSpawnFields mob={mob} />
        </>
    );
}
