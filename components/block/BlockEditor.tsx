import type { Block } from '@/core/mod/block/blockSchema';

export function BlockEditor({ block }: { block: Block }) {
    return null;
}
