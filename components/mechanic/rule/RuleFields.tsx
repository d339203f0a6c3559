import { StyleSheet } from 'react-native';

import { ChanceSlider } from '@/components/editor/ChanceSlider';
import { AppText } from '@/components/ui/AppText';
import { hasNearbyTarget } from '@/core/mod/mechanic/actionTargets';
import { getCooldownRange } from '@/core/mod/mechanic/ruleEdits';
import type { MessageId } from '@/core/text/message';
import { useTranslate } from '@/hooks/useTranslate';

import { CooldownSlider, RadiusSlider } from '../fields/parameterSliders';
import { useEditMechanic, type MechanicProps } from '../useEditMechanic';
import { ActionList } from './ActionList';
import { TriggerFields } from './TriggerFields';

export function RuleFields({ mechanic }: MechanicProps<'rule'>) {
    const { setFields } = useEditMechanic(mechanic);

    return (
        <>
            <SectionHeading titleId="rule.trigger" />
            <TriggerFields mechanic={mechanic} />
            <SectionHeading titleId="rule.actions" />
            <ActionList mechanic={mechanic} />
            {hasNearbyTarget(mechanic) && (
                <RadiusSlider value={mechanic.radiusBlocks} onChange={(radiusBlocks) => setFields({ radiusBlocks })} />
            )}
            <SectionHeading titleId="rule.settings" />
            <ChanceSlider value={mechanic.chancePercent} onChange={(chancePercent) => setFields({ chancePercent })} />
            <CooldownSlider
                range={getCooldownRange(mechanic.trigger)}
                value={mechanic.cooldownSeconds}
                onChange={(cooldownSeconds) => setFields({ cooldownSeconds })}
            />
        </>
    );
}

function SectionHeading({ titleId }: { titleId: MessageId }) {
    const translate = useTranslate();

    return (
        <AppText role="heading" variant="sectionTitle" style={styles.heading}>
            {translate(titleId)}
        </AppText>
    );
}

const styles = StyleSheet.create({
    heading: { paddingHorizontal: 8, paddingTop: 4 },
});
