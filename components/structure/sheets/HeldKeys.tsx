import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { listHeldKeys } from '@/core/mod/structure/keyEdits';
import type { Floor } from '@/core/mod/structure/structureSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { KeyBadge } from '../KeyBadge';

type HeldKeysProps = { floors: Floor[]; holderId: string };

export function HeldKeys({ floors, holderId }: HeldKeysProps) {
    const translate = useTranslate();

    return listHeldKeys(floors, holderId).map((color) => (
        <Card key={color}>
            <Row gap={12}>
                <KeyBadge color={color} size={32} />
                <AppText variant="label">
                    {translate('structure.key.held', { keyName: translate('structure.key.name', { color }) })}
                </AppText>
            </Row>
        </Card>
    ));
}
