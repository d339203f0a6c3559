import { useOpenMod } from '@/context/OpenModContext';
import type { Block } from '@/core/mod/block/blockSchema';
import { isBlock } from '@/core/mod/block/isBlock';
import { useEditElement, type ElementMutations } from '@/hooks/mutations/useEditElement';

export type BlockProps = { block: Block };

export function useEditBlock(block: Block): ElementMutations<Block> {
    return useEditElement(useOpenMod().id, block.id, isBlock);
}
