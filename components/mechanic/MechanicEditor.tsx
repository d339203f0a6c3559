import { ElementEditorScreen } from '@/components/editor/ElementEditorScreen';
import { NameField } from '@/components/editor/NameField';
import { colors } from '@/components/ui/theme';

import { MechanicPreview } from './MechanicPreview';
import { MechanicSummary } from './MechanicSummary';
import { RuleFields } from './rule/RuleFields';
import { BossFields } from './templates/BossFields';
import { CursedBladeFields } from './templates/CursedBladeFields';
import { FireSwordFields } from './templates/FireSwordFields';
import { HealingTotemFields } from './templates/HealingTotemFields';
import { HuntFields } from './templates/HuntFields';
import { NightWavesFields } from './templates/NightWavesFields';
import { ShardQuestFields } from './templates/ShardQuestFields';
import { StarterKitFields } from './templates/StarterKitFields';
import { TraderFields } from './templates/TraderFields';
import { useEditMechanic, type MechanicProps } from './useEditMechanic';

export function MechanicEditor({ mechanic }: MechanicProps) {
    const { setFields } = useEditMechanic(mechanic);
    const content = (
        <>
            <MechanicSummary mechanic={mechanic} />
            <TemplateFields mechanic={mechanic} />
            <NameField value={mechanic.displayName} onChange={(displayName) => setFields({ displayName })} />
        </>
    );

    return (
        <ElementEditorScreen
            element={mechanic}
            preview={<MechanicPreview mechanic={mechanic} />}
            bandColor={colors.mechanicTint}
            glowColor={colors.mechanicGlow}
            tabs={[{ labelId: 'category.mechanic', fields: [], content }]}
        />
    );
}

function TemplateFields({ mechanic }: MechanicProps) {
    switch (mechanic.template) {
        case 'necromancer':
            return <BossFields mechanic={mechanic} />;
        case 'shards':
            return <ShardQuestFields mechanic={mechanic} />;
        case 'nightWaves':
            return <NightWavesFields mechanic={mechanic} />;
        case 'hunt':
            return <HuntFields mechanic={mechanic} />;
        case 'fireSword':
            return <FireSwordFields mechanic={mechanic} />;
        case 'cursedBlade':
            return <CursedBladeFields mechanic={mechanic} />;
        case 'healingTotem':
            return <HealingTotemFields mechanic={mechanic} />;
        case 'trader':
            return <TraderFields mechanic={mechanic} />;
        case 'starterKit':
            return <StarterKitFields mechanic={mechanic} />;
        case 'rule':
            return <RuleFields mechanic={mechanic} />;
    }
}
