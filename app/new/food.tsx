import { useLocalSearchParams } from 'expo-router';

import { NewItemPicker } from '@/components/item/NewItemPicker';

export default function NewFoodRoute() {
    const { modId } = useLocalSearchParams<{ modId?: string }>();
    return <NewItemPicker category="food" modId={modId} />;
}
