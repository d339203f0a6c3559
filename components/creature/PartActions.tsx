import Columns from 'lucide-react-native/icons/columns-2';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { DockButton, type DockButtonProps } from '@/components/ui/DockButton';
import { IconButton } from '@/components/ui/IconButton';
import { getPartName } from '@/core/mod/creature/listPartEntries';
import { listPairIds, listPairSubtreeIds } from '@/core/model/partTree';
import { useTranslate } from '@/hooks/useTranslate';
import { DeletePartSheet } from '@/sheets/DeletePartSheet';

import type { SelectedPartProps } from './PartFields';

type PartActionsProps = SelectedPartProps & {
    /** Shows icons without their labels, styled to float over the 3D view. */
    isCompact?: boolean;
};

export function PartActions({ parts, entries, part, isCompact, onEdit }: PartActionsProps) {
    const translate = useTranslate();
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
    const descendantCount = listPairSubtreeIds(parts, part.id).length - listPairIds(part).length;

    const deletePart = (keepsChildren: boolean) => onEdit({ type: 'delete', keepsChildren });

    return (
        <>
            <PartActionButton
                label={translate('creature.mirror')}
                icon={Columns}
                isActive={part.mirrorPartId !== null}
                isCompact={isCompact}
                onPress={() => onEdit({ type: 'togglePair' })}
            />
            <PartActionButton
                label={translate('creature.copy')}
                icon={Copy}
                isCompact={isCompact}
                onPress={() => onEdit({ type: 'copy' })}
            />
            <PartActionButton
                isDestructive
                label={translate('common.delete')}
                icon={Trash}
                isCompact={isCompact}
                onPress={() => (descendantCount > 0 ? setIsConfirmingDelete(true) : deletePart(false))}
            />
            {isConfirmingDelete && (
                <DeletePartSheet
                    name={getPartName(entries, part.id)}
                    parentName={part.parentId === null ? null : getPartName(entries, part.parentId)}
                    descendantCount={descendantCount}
                    onDelete={deletePart}
                    onClose={() => setIsConfirmingDelete(false)}
                />
            )}
        </>
    );
}

function PartActionButton({ isCompact, ...buttonProps }: DockButtonProps & { isCompact?: boolean }) {
    return isCompact ? (
        <IconButton variant="overlay" {...buttonProps} />
    ) : (
        <DockButton hasEqualWidth {...buttonProps} />
    );
}
