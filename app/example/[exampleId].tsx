import { useLocalSearchParams } from 'expo-router';

import { ExampleScreen } from '@/components/create/ExampleScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { EXAMPLE_IDS } from '@/core/catalog/examples/exampleIds';

export default function ExampleRoute() {
    const params = useLocalSearchParams<{ exampleId: string }>();
    const exampleId = EXAMPLE_IDS.find((id) => id === params.exampleId);
    return exampleId ? <ExampleScreen key={exampleId} exampleId={exampleId} /> : <NotFoundScreen />;
}
