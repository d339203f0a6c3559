import { xor } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Trees from 'lucide-react-native/icons/trees';

import { NameField } from '@/components/editor/NameField';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { accentColors } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import { SPAWN_RARITIES } from '@/core/mod/mob/mobSchema';
import { isStructure } from '@/core/mod/structure/isStructure';
import { SURFACE_BIOMES, type Structure } from '@/core/mod/structure/structureSchema';
import { useEditElement } from '@/hooks/mutations/useEditElement';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

type StructureSettingsSheetProps = { structure: Structure; onClose: () => void };

export function StructureSettingsSheet({ structure, onClose }: StructureSettingsSheetProps) {
    const { generationBiomes } = structure;
    const translate = useTranslate();
    const sheet = useSheet(onClose);
    const { setFields } = useEditElement(useOpenMod().id, structure.id, isStructure);

    return (
        <Sheet controller={sheet} title={translate('structure.settings')}>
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
            <Button
                label={translate('common.done')}
                icon={Check}
                variant="primary"
                onPress={() => sheet.dismissSheet()}
            />
        </Sheet>
    );
}
