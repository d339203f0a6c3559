import { useState } from 'react';

import { DropFields } from '@/components/editor/DropFields';
import { ElementEditorScreen } from '@/components/editor/ElementEditorScreen';
import { PaintButton } from '@/components/editor/PaintButton';
import { useTranslate } from '@/hooks/useTranslate';

import { MobAppearanceFields } from './MobAppearanceFields';
import { MobBehaviorFields } from './MobBehaviorFields';
import { MobPreview } from './MobPreview';
import { MobStatFields } from './MobStatFields';
import { useEditMob, type MobProps } from './useEditMob';

export function MobEditor({ mob }: MobProps) {
    const translate = useTranslate();
    const { setFields } = useEditMob(mob);
    const [isPlayerShown, setIsPlayerShown] = useState(false);

    return (
        <ElementEditorScreen
            element={mob}
            preview={
                <MobPreview
                    mob={mob}
                    isPlayerShown={isPlayerShown}
                    onTogglePlayer={() => setIsPlayerShown(!isPlayerShown)}
                />
            }
            secondaryAction={<PaintButton elementId={mob.id} field="skin" isDisabled={mob.model.parts.length === 0} />}
            tabs={[
                {
                    labelId: 'editorTab.appearance',
                    fields: ['displayName', 'skin', 'model'],
                    content: <MobAppearanceFields mob={mob} />,
                },
                {
                    labelId: 'editorTab.stats',
                    fields: ['attackDamage', 'speedBps'],
                    content: <MobStatFields mob={mob} onScaleChange={() => setIsPlayerShown(true)} />,
                },
                {
                    labelId: 'editorTab.behavior',
                    fields: ['behavior', 'tameItem', 'attackStyle', 'burnsInDaylight', 'spawnBiomes'],
                    content: <MobBehaviorFields mob={mob} />,
                },
                {
                    labelId: 'editorTab.drops',
                    fields: ['drops'],
                    content: (
                        <DropFields
                            drops={mob.drops}
                            emptyText={translate('mobEditor.noDrops')}
                            onChange={(drops) => setFields({ drops })}
                        />
                    ),
                },
            ]}
        />
    );
}
