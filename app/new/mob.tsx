import { useLocalSearchParams } from 'expo-router';

import { MobBasePicker } from '@/components/mob/MobBasePicker';

export default function NewMobRoute() {
    const { modId } = useLocalSearchParams<{ modId?: string }>();
    return <MobBasePicker modId={modId} />;
}
