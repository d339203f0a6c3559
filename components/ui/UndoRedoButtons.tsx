import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';

import { useTranslate } from '@/hooks/useTranslate';

import { IconButton } from './IconButton';
import { Row } from './Row';

export type UndoRedoButtonsProps = { canUndo: boolean; canRedo: boolean; onUndo: () => void; onRedo: () => void };

export function UndoRedoButtons({ canUndo, canRedo, onUndo, onRedo }: UndoRedoButtonsProps) {
    const translate = useTranslate();

    return (
        <Row>
            <IconButton
                label={translate('common.undo')}
                icon={Undo}
                variant="raised"
                isDisabled={!canUndo}
                onPress={onUndo}
            />
            <IconButton
                label={translate('common.redo')}
                icon={Redo}
                variant="raised"
                isDisabled={!canRedo}
                onPress={onRedo}
            />
        </Row>
    );
}
