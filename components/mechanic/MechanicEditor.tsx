import type { Mechanic } from '@/core/mod/mechanic/mechanicSchema';

export function MechanicEditor({ mechanic }: { mechanic: Mechanic }) {
    return null;
}
