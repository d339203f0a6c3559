import { StyleSheet, View } from 'react-native';

import { ITEM_IMAGES } from '@/assets/generated/itemImages';
import { CategoryGradient } from '@/components/common/CategoryGradient';
import { MobImage } from '@/components/common/MobImage';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SquareImage } from '@/components/ui/SquareImage';
import { colors, layout } from '@/components/ui/theme';
import { TONE_COLORS } from '@/components/ui/toneColors';
import { useOpenMod } from '@/context/OpenModContext';
import type { Problem } from '@/core/check/problem';
import type { Edit } from '@/core/mod/modEdit';
import type { Mod } from '@/core/mod/modSchema';
import type { Floor } from '@/core/mod/structure/structureSchema';
import type { Feature } from '@/core/structure/features';
import type { Tool } from '@/core/structure/tools';
import { useTranslate } from '@/hooks/useTranslate';

import { FixableProblem } from './FixableProblem';
import { getFeatureTitle, listFeatureFacts } from '../describeFeature';
import { KeyBadge } from '../KeyBadge';
import { TOOL_ICONS, TRAP_ICONS } from '../structureIcons';

type PlanStatusProps = {
    floors: Floor[];
    feature?: Feature;
    problem?: Problem;
    tool: Tool;
    onOpenFeature: () => void;
    onFix: (edit: Edit<Mod>) => void;
};

const PICTURE_SIZE = 36;

/** The row under the plan: the first there is of a problem with a fix, a feature, a problem and a hint. */
export function PlanStatus({ floors, feature, problem, tool, onOpenFeature, onFix }: PlanStatusProps) {
    const translate = useTranslate();
    const mod = useOpenMod();
    const problemText = problem && translate(problem.detailId, problem.values);

    if (problem?.fix) {
        const { labelId, edit } = problem.fix;
        return (
            <View style={styles.status}>
                <FixableProblem problem={problem} fixLabelId={labelId} onFix={() => onFix(edit)} />
            </View>
        );
    }
    if (!feature) {
        return (
            <View style={styles.status}>
                <Notice
                    tone={problem?.severity ?? 'info'}
                    text={problemText ?? translate(`structure.tool.${tool}.hint`)}
                />
            </View>
        );
    }

    const summary = problemText ?? listFeatureFacts(feature, floors, mod, translate).join(' · ');
    return (
        <View style={styles.status}>
            <RowGroup>
                <ListRow
                    title={getFeatureTitle(feature, translate)}
                    childrenLabel={summary}
                    leading={
                        <CategoryGradient category="structure" style={styles.picture}>
                            <FeaturePicture feature={feature} />
                        </CategoryGradient>
                    }
                    onPress={onOpenFeature}
                >
                    <AppText
                        variant="caption"
                        numberOfLines={problem ? 3 : 1}
                        color={problem ? TONE_COLORS[problem.severity].color : colors.textMuted}
                    >
                        {summary}
                    </AppText>
                </ListRow>
            </RowGroup>
        </View>
    );
}

function FeaturePicture({ feature }: { feature: Feature }) {
    switch (feature.type) {
        case 'chest':
            return <SquareImage source={ITEM_IMAGES.chest} size={PICTURE_SIZE} />;
        case 'trap':
            return <Icon source={TRAP_ICONS[feature.trap.kind].icon} />;
        case 'keyDoor':
            return <KeyBadge color={feature.keyDoor.color} size={PICTURE_SIZE - 4} />;
        case 'room': {
            const resident = feature.residents.at(0);
            return resident ? <MobImage mob={resident.mob} size={PICTURE_SIZE} /> : <Icon source={TOOL_ICONS.room} />;
        }
    }
}

const styles = StyleSheet.create({
    status: {
        minHeight: 58,
        marginVertical: 4,
        marginHorizontal: layout.screenInset,
        justifyContent: 'center',
    },
    picture: { width: 42, height: 42 },
});
