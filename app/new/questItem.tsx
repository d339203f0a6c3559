import { useLocalSearchParams } from 'expo-router';

import { NewItemPicker } from '@/components/item/NewItemPicker';

export default function NewQuestItemRoute() {
    const { modId } = useLocalSearchParams<{ modId?: string }>();
    return <NewItemPicker category="questItem" modId={modId} />;
}
