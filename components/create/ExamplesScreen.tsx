import { AppHeader } from '@/components/shell/AppHeader';
import { PageTitle } from '@/components/shell/PageTitle';
import { Screen } from '@/components/shell/Screen';
import { ScrollingBody } from '@/components/shell/ScrollingBody';
import { useTranslate } from '@/hooks/useTranslate';

import { ExampleGrid } from './ExampleGrid';

export function ExamplesScreen() {
    const translate = useTranslate();

    return (
        <Screen
            header={<AppHeader title={translate('examples.header')} />}
            band={<PageTitle title={translate('examples.title')} description={translate('examples.description')} />}
        >
            <ScrollingBody>
                <ExampleGrid hasDescriptions columnCount={2} />
            </ScrollingBody>
        </Screen>
    );
}
