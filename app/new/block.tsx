import { useLocalSearchParams } from 'expo-router';

import { NewBlockPicker } from '@/components/block/NewBlockPicker';

export default function NewBlockRoute() {
    const { modId } = useLocalSearchParams<{ modId?: string }>();
    return <NewBlockPicker modId={modId} />;
}
