import { xor } from 'es-toolkit/array/xor';
import Trees from 'lucide-react-native/icons/trees';

import { NameField } from '@/components/editor/NameField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { accentColors } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import { SPAWN_RARITIES } from '@/core/mod/mob/mobSchema';
import { isStructure } from '@/core/mod/structure/isStructure';
import { SURFACE_BIOMES, type Structure } from '@/core/mod/structure/structureSchema';
import { useEditElement } from '@/hooks/mutations/useEditElement';
import { useTranslate } from '@/hooks/useTranslate';

import { FieldsSheet } from './FieldsSheet';

type StructureSettingsSheetProps = { structure: Structure; onClose: () => void };

export function StructureSettingsSheet({ structure, onClose }: StructureSettingsSheetProps) {
    const { generationBiomes } = structure;
    const translate = useTranslate();
    const { setFields } = useEditElement(useOpenMod().id, structure.id, isStructure);

    return (
        <FieldsSheet title={translate('structure.settings')} onClose={onClose}>
            <NameField value={structure.displayName} onChange={(displayName) => setFields({ displayName })} />
            <Notice tone="info" text={translate('structure.placer.hint')} />
            <SwitchRow
                label={translate('spawn.enabled')}
                description={translate('structure.generation.description')}
                icon={Trees}
                iconColor={accentColors.green}
                value={structure.generatesNaturally}
                onChange={(generatesNaturally) => setFields({ generatesNaturally })}
            />
            {structure.generatesNaturally && (
                <>
                    <ChoiceField
                        label={translate('structure.generation.biomes')}
                        options={SURFACE_BIOMES.map((value) => ({ value, label: translate(`biome.${value}`) }))}
                        value={generationBiomes}
                        onSelect={(biome) => setFields({ generationBiomes: xor(generationBiomes, [biome]) })}
                    />
                    {generationBiomes.length === 0 && (
                        <Notice tone="warning" text={translate('problem.structure.noBiomes.detail')} />
                    )}
                    <ChoiceField
                        label={translate('spawn.rarity')}
                        options={SPAWN_RARITIES.map((value) => ({ value, label: translate(`spawn.rarity.${value}`) }))}
                        value={structure.generationRarity}
                        onSelect={(generationRarity) => setFields({ generationRarity })}
                    />
                </>
            )}
        </FieldsSheet>
    );
}
