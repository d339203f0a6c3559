import { BLOCK_IMAGES } from '@/assets/generated/blockImages';
import type { Catalog } from '@/components/common/CatalogBrowser';
import { SquareImage } from '@/components/ui/SquareImage';
import { BLOCK_SPRITE_IDS, type BlockSpriteId } from '@/core/catalog/defaultTextures/defaultBlockSprites';
import type { Translate } from '@/core/text/message';

export function createBlockCatalog(translate: Translate): Catalog<BlockSpriteId> {
    return {
        searchLabel: translate('defaultTexture.search'),
        categories: [],
        entries: BLOCK_SPRITE_IDS.map((spriteId) => ({
            key: spriteId,
            value: spriteId,
            label: translate(`blockSprite.${spriteId}`),
            keywords: '',
            categories: [],
            renderImage: (size) => <SquareImage source={BLOCK_IMAGES[spriteId]} size={size} />,
        })),
    };
}
