import { useLocalSearchParams } from 'expo-router';

import { MechanicGallery } from '@/components/mechanic/MechanicGallery';

export default function NewMechanicRoute() {
    const { modId } = useLocalSearchParams<{ modId?: string }>();
    return <MechanicGallery modId={modId} />;
}
