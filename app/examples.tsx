import { ExamplesScreen } from '@/components/create/ExamplesScreen';

export default function ExamplesRoute() {
    return <ExamplesScreen />;
}
