import { useLocalSearchParams } from 'expo-router';

import { CreatureBasePicker } from '@/components/creature/CreatureBasePicker';

export default function NewCreatureRoute() {
    const { modId } = useLocalSearchParams<{ modId?: string }>();
    return <CreatureBasePicker modId={modId} />;
}
