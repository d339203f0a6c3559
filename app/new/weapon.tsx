import { useLocalSearchParams } from 'expo-router';

import { NewItemPicker } from '@/components/item/NewItemPicker';

export default function NewWeaponRoute() {
    const { modId } = useLocalSearchParams<{ modId?: string }>();
    return <NewItemPicker category="weapon" modId={modId} />;
}
