import { useLocalSearchParams } from 'expo-router';

import { NewArmorPicker } from '@/components/item/NewArmorPicker';

export default function NewArmorRoute() {
    const { modId } = useLocalSearchParams<{ modId?: string }>();
    return <NewArmorPicker modId={modId} />;
}
