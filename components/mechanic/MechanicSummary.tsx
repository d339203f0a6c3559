import { Fragment, type ReactNode } from 'react';
import { FormattedMessage } from 'react-intl';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors } from '@/components/ui/theme';
import { useOpenMod } from '@/context/OpenModContext';
import { describeMechanic } from '@/core/mod/mechanic/describeMechanic';
import { useTranslate } from '@/hooks/useTranslate';

import type { MechanicProps } from './useEditMechanic';

const SENTENCE_SEPARATOR = ' ';

export function MechanicSummary({ mechanic }: MechanicProps) {
    const translate = useTranslate();
    const sentences = describeMechanic(mechanic, useOpenMod(), translate);

    return (
        <Card style={styles.card}>
            <AppText role="heading" variant="caption" color={colors.textMuted}>
                {translate('mechanic.summaryTitle')}
            </AppText>
            <AppText>
                {sentences.map(({ id, values }, index) => (
                    <Fragment key={index}>
                        {index > 0 && SENTENCE_SEPARATOR}
                        <FormattedMessage id={id} values={{ ...values, b: renderBoldText }} />
                    </Fragment>
                ))}
            </AppText>
        </Card>
    );
}

function renderBoldText(chunks: ReactNode[]): ReactNode {
    return <Text style={styles.bold}>{chunks}</Text>;
}

const styles = StyleSheet.create({
    card: { gap: 2 },
    bold: { fontWeight: '700' },
});
