import type { Structure } from '@/core/mod/structure/structureSchema';

export function StructureEditor({ structure }: { structure: Structure }) {
    return null;
}
