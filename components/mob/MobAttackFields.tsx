import Bomb from 'lucide-react-native/icons/bomb';
import BowArrow from 'lucide-react-native/icons/bow-arrow';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Flame from 'lucide-react-native/icons/flame';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Swords from 'lucide-react-native/icons/swords';

import { FormField } from '@/components/editor/EditorForm';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { accentColors } from '@/components/ui/theme';
import { ATTACK_STYLES } from '@/core/mod/mob/mobSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { useEditMob, type MobProps } from './useEditMob';

const ATTACK_STYLE_ICONS = { melee: Swords, arrow: BowArrow, fireball: Flame, snowball: Snowflake, explode: Bomb };

export function MobAttackFields({ mob }: MobProps) {
    const translate = useTranslate();
    const { setFields } = useEditMob(mob);

    return (
        <>
            <FormField name="attackStyle">
                <ChoiceField
                    label={translate('attackStyle.label')}
                    options={ATTACK_STYLES.map((value) => ({
                        value,
                        label: translate(`attackStyle.${value}`),
                        icon: ATTACK_STYLE_ICONS[value],
                    }))}
                    value={mob.attackStyle}
                    onSelect={(attackStyle) => setFields({ attackStyle })}
                />
            </FormField>
            {mob.attackStyle === 'explode' && (
                <SwitchRow
                    label={translate('explosion.breaksBlocks')}
                    description={translate('explosion.breaksBlocks.description')}
                    icon={BrickWall}
                    iconColor={accentColors.orange}
                    value={mob.explosionBreaksBlocks}
                    onChange={(explosionBreaksBlocks) => setFields({ explosionBreaksBlocks })}
                />
            )}
        </>
    );
}
