import Footprints from 'lucide-react-native/icons/footprints';
import Pause from 'lucide-react-native/icons/pause';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PaintButton } from '@/components/editor/PaintButton';
import { ViewportControls } from '@/components/scene/ViewportControls';
import { ActionBar } from '@/components/shell/ActionBar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { colors, layout, radii } from '@/components/ui/theme';
import { UndoRedoButtons } from '@/components/ui/UndoRedoButtons';
import type { BodyEdit } from '@/core/mod/creature/applyBodyEdit';
import { listPartEntries } from '@/core/mod/creature/listPartEntries';
import type { Mob } from '@/core/mod/mob/mobSchema';
import { MAX_PART_COUNT } from '@/core/model/modelSchema';
import type { Bitmap } from '@/core/paint/bitmap';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { AddPartSheet } from '@/sheets/AddPartSheet';

import { BuilderScene } from './BuilderScene';
import { NoPartsMessage } from './NoPartsMessage';
import { PartActions } from './PartActions';
import { PartChips } from './PartChips';
import { PartCounter } from './PartCounter';
import { PartFields } from './PartFields';
import { useBodyController, type BodyController } from './useBodyController';

type BodyEditorProps = { mob: Mob; skin: Bitmap };
type BodyEditorViewProps = { mob: Mob; controller: BodyController };

export function BodyEditor({ mob, skin }: BodyEditorProps) {
    const controller = useBodyController(mob, skin);
    // The view takes the body from the controller, and the builder changes no other setting of the mob.
    const [initialMob] = useState(mob);
    return <BodyEditorView mob={initialMob} controller={controller} />;
}

const BodyEditorView = memo(function BodyEditorView({ mob, controller }: BodyEditorViewProps) {
    const translate = useTranslate();
    const { body, selectedPart, selectPart, editBody, undoRedo } = controller;
    const [isWalking, setIsWalking] = useState(false);
    const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
    const windowWidth = useWindowDimensions().width;
    // In a short window, Mirror, Copy and Delete float over the 3D view to leave it more room.
    const isCompact = useWindowSizeClass().isShort;
    const { parts } = body.model;
    const entries = useMemo(() => listPartEntries(parts, translate), [parts, translate]);

    function handleEdit(edit: BodyEdit): void {
        setIsWalking(false);
        editBody(edit);
    }

    function handleSelect(partId: string): void {
        setIsWalking(false);
        selectPart(partId);
    }

    const selection = selectedPart && { parts, entries, part: selectedPart, onEdit: handleEdit };
    const addButtonProps = { label: translate('creature.add'), icon: Plus, onPress: () => setIsAddSheetOpen(true) };

    return (
        <>
            <View style={styles.stage}>
                <View style={[styles.backdrop, { width: windowWidth, marginLeft: -windowWidth / 2 }]} />
                {selection ? (
                    <BuilderScene
                        mob={mob}
                        body={body}
                        selectedPart={selection.part}
                        isWalking={isWalking}
                        onSelect={handleSelect}
                        onMove={(offset) => handleEdit({ type: 'move', offset })}
                    />
                ) : (
                    <NoPartsMessage>
                        <Button variant="primary" {...addButtonProps} />
                    </NoPartsMessage>
                )}
                <View style={styles.topControls}>
                    <UndoRedoButtons {...undoRedo} />
                    <PartCounter partCount={parts.length} />
                </View>
                {selection && isCompact && (
                    <ViewportControls side="right">
                        <PartActions isCompact {...selection} />
                    </ViewportControls>
                )}
            </View>
            {selection && (
                <>
                    <Row style={styles.partList}>
                        <View style={styles.addButton}>
                            <Button
                                variant="link"
                                size="small"
                                isDisabled={parts.length === MAX_PART_COUNT}
                                {...addButtonProps}
                            />
                        </View>
                        <PartChips
                            label={translate('creature.parts')}
                            entries={entries}
                            selectedId={selection.part.id}
                            onSelect={handleSelect}
                        />
                    </Row>
                    <View style={styles.panel}>
                        <PartFields {...selection} />
                        {!isCompact && (
                            <Row gap={6} style={styles.actions}>
                                <PartActions {...selection} />
                            </Row>
                        )}
                    </View>
                </>
            )}
            <ActionBar>
                <Button
                    isFlexible
                    label={translate(isWalking ? 'creature.stopWalk' : 'viewport.testWalk')}
                    icon={isWalking ? Pause : Footprints}
                    isDisabled={!selection}
                    onPress={() => setIsWalking(!isWalking)}
                />
                <PaintButton elementId={mob.id} field="skin" variant="primary" isDisabled={!selection} />
            </ActionBar>
            {isAddSheetOpen && (
                <AddPartSheet
                    onSelect={(partType) => handleEdit({ type: 'add', partType })}
                    onClose={() => setIsAddSheetOpen(false)}
                />
            )}
        </>
    );
});

const styles = StyleSheet.create({
    stage: { flex: 1 },
    // Continues the header's band, which on a tablet is wider than the content column.
    backdrop: { position: 'absolute', top: 0, bottom: 0, left: '50%', backgroundColor: colors.primaryTint },
    topControls: {
        position: 'absolute',
        top: layout.screenInset,
        left: 12,
        right: 12,
        flexDirection: 'row',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
        gap: 8,
        pointerEvents: 'box-none',
    },
    partList: { paddingLeft: layout.screenInset, paddingVertical: 8 },
    addButton: { borderRadius: radii.small, backgroundColor: colors.primaryTint },
    panel: {
        marginHorizontal: layout.screenInset,
        marginBottom: 2,
        paddingBottom: 8,
        gap: 8,
        borderRadius: radii.medium,
        backgroundColor: colors.surface,
    },
    actions: { paddingHorizontal: 8 },
});
