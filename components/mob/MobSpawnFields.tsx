import { xor } from 'es-toolkit/array/xor';
import Trees from 'lucide-react-native/icons/trees';

import { FormField } from '@/components/editor/EditorForm';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { accentColors } from '@/components/ui/theme';
import { BIOMES, SPAWN_RARITIES, SPAWN_TIMES } from '@/core/mod/mob/mobSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { useEditMob, type MobProps } from './useEditMob';

export function MobSpawnFields({ mob }: MobProps) {
    const translate = useTranslate();
    const { setFields } = useEditMob(mob);

    return (
        <>
            <SwitchRow
                label={translate('spawn.enabled')}
                description={translate('spawn.enabled.description')}
                icon={Trees}
                iconColor={accentColors.green}
                value={mob.spawnsNaturally}
                onChange={(spawnsNaturally) => setFields({ spawnsNaturally })}
            />
            {mob.spawnsNaturally && (
                <>
                    <FormField name="spawnBiomes">
                        <ChoiceField
                            label={translate('spawn.biomes')}
                            options={BIOMES.map((value) => ({ value, label: translate(`biome.${value}`) }))}
                            value={mob.spawnBiomes}
                            onSelect={(biome) => setFields({ spawnBiomes: xor(mob.spawnBiomes, [biome]) })}
                        />
                    </FormField>
                    <ChoiceField
                        label={translate('spawn.time')}
                        options={SPAWN_TIMES.map((value) => ({ value, label: translate(`spawn.time.${value}`) }))}
                        value={mob.spawnTime}
                        onSelect={(spawnTime) => setFields({ spawnTime })}
                    />
                    <ChoiceField
                        label={translate('spawn.rarity')}
                        options={SPAWN_RARITIES.map((value) => ({ value, label: translate(`spawn.rarity.${value}`) }))}
                        value={mob.spawnRarity}
                        onSelect={(spawnRarity) => setFields({ spawnRarity })}
                    />
                </>
            )}
        </>
    );
}
