import { useLocalSearchParams } from 'expo-router';

import { ThemeGallery } from '@/components/structure/ThemeGallery';

export default function NewCustomStructureRoute() {
    const { modId } = useLocalSearchParams<{ modId?: string }>();
    return <ThemeGallery modId={modId} />;
}
