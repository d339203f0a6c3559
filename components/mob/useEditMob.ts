import { useOpenMod } from '@/context/OpenModContext';
import { isMob } from '@/core/mod/mob/isMob';
import type { Mob } from '@/core/mod/mob/mobSchema';
import { useEditElement, type ElementMutations } from '@/hooks/mutations/useEditElement';

export type MobProps = { mob: Mob };

export function useEditMob(mob: Mob): ElementMutations<Mob> {
    return useEditElement(useOpenMod().id, mob.id, isMob);
}
