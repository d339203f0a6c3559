import { pick } from 'es-toolkit/object/pick';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { DefaultTextureRow } from '@/components/editor/DefaultTextureRow';
import { NameField } from '@/components/editor/NameField';
import { TextureField } from '@/components/editor/TextureField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { accentColors } from '@/components/ui/theme';
import { applyDefaultItemTexture, changeItemSprite } from '@/core/mod/item/itemEdits';
import { useTranslate } from '@/hooks/useTranslate';

import { createSpriteCatalog, getSpriteKey } from './createSpriteCatalog';
import { useEditItem, type ItemProps } from './useEditItem';
import { WornTextureField } from './WornTextureField';

export function ItemAppearanceFields({ item }: ItemProps) {
    const translate = useTranslate();
    const { editElement, setFields } = useEditItem(item);

    return (
        <>
            <TextureField
                elementId={item.id}
                field="texture"
                label={translate('itemEditor.texture')}
                texture={item.texture}
                onUseDefault={() => editElement(applyDefaultItemTexture)}
            />
            {item.kind === 'armor' && <WornTextureField item={item} />}
            <NameField value={item.displayName} onChange={(displayName) => setFields({ displayName })} />
            <DefaultTextureRow
                catalog={createSpriteCatalog([item.itemType], translate)}
                selectedKey={getSpriteKey(item)}
                hasTexture={item.texture !== null}
                onChange={({ spriteId }) => editElement((draft, context) => changeItemSprite(draft, spriteId, context))}
                onUndo={() => setFields(pick(item, ['displayName', 'spriteId', 'texture']))}
            />
            <SwitchRow
                label={translate('itemEditor.hasGlint')}
                description={translate('itemEditor.hasGlint.description')}
                icon={Sparkles}
                iconColor={accentColors.purple}
                value={item.hasGlint}
                onChange={(hasGlint) => setFields({ hasGlint })}
            />
        </>
    );
}
