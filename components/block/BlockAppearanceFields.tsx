import { pick } from 'es-toolkit/object/pick';
import Box from 'lucide-react-native/icons/box';

import { DefaultTextureRow } from '@/components/editor/DefaultTextureRow';
import { NameField } from '@/components/editor/NameField';
import { PaintRow } from '@/components/editor/PaintRow';
import { TextureField } from '@/components/editor/TextureField';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { accentColors } from '@/components/ui/theme';
import { applyDefaultBlockTextures, changeBlockSprite } from '@/core/mod/block/blockEdits';
import type { BlockFace } from '@/core/mod/block/blockSchema';
import { getFaceField, isTranslucent } from '@/core/mod/block/blockTextures';
import { useTranslate } from '@/hooks/useTranslate';

import { createBlockCatalog } from './createBlockCatalog';
import { useEditBlock, type BlockProps } from './useEditBlock';
import { useFaceBitmap } from './useFaceBitmap';

export function BlockAppearanceFields({ block }: BlockProps) {
    const translate = useTranslate();
    const { editElement, setFields } = useEditBlock(block);
    const sideTexture = block.textures.side;

    return (
        <>
            <TextureField
                elementId={block.id}
                field={getFaceField('side')}
                label={translate(block.hasSeparateFaces ? 'blockFace.side' : 'itemEditor.texture')}
                texture={sideTexture}
                onUseDefault={() => editElement(applyDefaultBlockTextures)}
            />
            <SwitchRow
                label={translate('blockEditor.hasSeparateFaces')}
                description={translate('blockEditor.hasSeparateFaces.description')}
                icon={Box}
                iconColor={accentColors.green}
                value={block.hasSeparateFaces}
                onChange={(hasSeparateFaces) => setFields({ hasSeparateFaces })}
            />
            {block.hasSeparateFaces && (
                <RowGroup>
                    <FaceRow block={block} face="top" />
                    <FaceRow block={block} face="bottom" />
                </RowGroup>
            )}
            <NameField value={block.displayName} onChange={(displayName) => setFields({ displayName })} />
            <DefaultTextureRow
                catalog={createBlockCatalog(translate)}
                selectedKey={block.spriteId}
                hasTexture={sideTexture !== null}
                onChange={(spriteId) => editElement((draft, context) => changeBlockSprite(draft, spriteId, context))}
                onUndo={() => setFields(pick(block, ['displayName', 'spriteId', 'hasSeparateFaces', 'textures']))}
            />
            <Notice
                tone="info"
                text={translate(isTranslucent(block) ? 'blockEditor.translucentHint' : 'blockEditor.opaqueHint')}
            />
        </>
    );
}

function FaceRow({ block, face }: BlockProps & { face: BlockFace }) {
    const translate = useTranslate();
    const bitmap = useFaceBitmap(block, face);

    return (
        <PaintRow
            elementId={block.id}
            field={getFaceField(face)}
            title={translate(`blockFace.${face}`)}
            subtitle={translate('blockFace.hint')}
            bitmap={bitmap}
        />
    );
}
