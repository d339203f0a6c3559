import { AppHeader } from '@/components/shell/AppHeader';
import { Screen } from '@/components/shell/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useSetting } from '@/hooks/queries/useSetting';
import { useTranslate } from '@/hooks/useTranslate';

import { EMPTY_IDEA_DRAFT, IDEA_DRAFT_SETTING } from './ideaDraft';
import { IdeaForm } from './IdeaForm';

export function IdeaScreen() {
    const translate = useTranslate();
    const storedDraft = useSetting(IDEA_DRAFT_SETTING);

    return (
        <Screen header={<AppHeader title={translate('idea.title')} />}>
            {storedDraft === undefined ? <SkeletonList /> : <IdeaForm initialDraft={storedDraft ?? EMPTY_IDEA_DRAFT} />}
        </Screen>
    );
}
