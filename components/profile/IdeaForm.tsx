import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';

import { MOB_IMAGES } from '@/assets/generated/mobImages';
import { EditorForm } from '@/components/editor/EditorForm';
import { ActionBar } from '@/components/shell/ActionBar';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SquareImage } from '@/components/ui/SquareImage';
import { TextCard } from '@/components/ui/TextCard';
import { showToast } from '@/components/ui/toasts';
import { useServices } from '@/context/ServicesContext';
import { useWriteSetting } from '@/hooks/mutations/useWriteSetting';
import { useTranslate } from '@/hooks/useTranslate';

import { getAppVersion, getIdeaEmail } from './appInfo';
import { IDEA_DRAFT_SETTING, IDEA_TOPICS, MAX_IDEA_LENGTH, type IdeaDraft } from './ideaDraft';

type IdeaFormProps = { initialDraft: IdeaDraft };

export function IdeaForm({ initialDraft }: IdeaFormProps) {
    const translate = useTranslate();
    const { mailComposer } = useServices();
    const { mutate: storeDraft } = useWriteSetting(IDEA_DRAFT_SETTING);
    const [draft, setDraft] = useState(initialDraft);
    const isEmpty = draft.text === '';

    function updateDraft(fields: Partial<IdeaDraft>): void {
        const nextDraft = { ...draft, ...fields };
        setDraft(nextDraft);
        storeDraft(nextDraft);
    }

    function composeMail(): void {
        const subject = translate('idea.mail.subject', { topic: translate(`idea.topic.${draft.topic}`) });
        const body = translate('idea.mail.body', { text: draft.text, version: getAppVersion() });
        mailComposer
            .composeMail({ recipient: getIdeaEmail(), subject, body })
            .catch(() => showToast(translate('idea.mailFailed'), 'error'));
    }

    async function copyText(): Promise<void> {
        const isCopied = await setStringAsync(draft.text).catch(() => false);
        if (isCopied) showToast(translate('idea.copied'));
        else showToast(translate('idea.copyFailed'), 'error');
    }

    return (
        <>
            <EditorForm problems={[]}>
                <RowGroup>
                    <DetailRow
                        leading={<SquareImage source={MOB_IMAGES.parrot} size={64} />}
                        title={translate('idea.hint')}
                        subtitle={translate('idea.description')}
                    />
                </RowGroup>
                <ChoiceField
                    label={translate('idea.topic')}
                    options={IDEA_TOPICS.map((topic) => ({ value: topic, label: translate(`idea.topic.${topic}`) }))}
                    value={draft.topic}
                    onSelect={(topic) => updateDraft({ topic })}
                />
                <TextCard
                    isMultiline
                    label={translate('idea.text')}
                    placeholder={translate('idea.text.placeholder')}
                    value={draft.text}
                    maxLength={MAX_IDEA_LENGTH}
                    onChange={(text) => updateDraft({ text })}
                />
                <Notice tone="info" text={translate('idea.privacy')} />
            </EditorForm>
            <ActionBar>
                <Button
                    label={translate('idea.copy')}
                    icon={Copy}
                    isDisabled={isEmpty}
                    onPress={() => void copyText()}
                />
                <Button
                    isFlexible
                    label={translate('idea.openMail')}
                    icon={Mail}
                    variant="primary"
                    isDisabled={isEmpty}
                    onPress={composeMail}
                />
            </ActionBar>
        </>
    );
}
