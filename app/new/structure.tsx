import { useLocalSearchParams } from 'expo-router';

import { TemplateGallery } from '@/components/structure/TemplateGallery';

export default function NewStructureRoute() {
    const { modId } = useLocalSearchParams<{ modId?: string }>();
    return <TemplateGallery modId={modId} />;
}
