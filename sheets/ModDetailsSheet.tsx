import Check from 'lucide-react-native/icons/check';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextCard } from '@/components/ui/TextCard';
import { MAX_NAME_LENGTH } from '@/core/mod/elementBaseSchema';
import { MAX_DESCRIPTION_LENGTH } from '@/core/mod/modSchema';
import { useEditMod } from '@/hooks/mutations/useEditMod';
import { useMod } from '@/hooks/queries/useMod';
import { useSheet } from '@/hooks/useSheet';
import { useTranslate } from '@/hooks/useTranslate';

type ModDetailsSheetProps = { modId: string; onClose: () => void };

export function ModDetailsSheet({ modId, onClose }: ModDetailsSheetProps) {
    const translate = useTranslate();
    const sheet = useSheet(onClose);
    const { data: mod, isError } = useMod(modId);
    const editMod = useEditMod(modId);

    return (
        <Sheet controller={sheet} title={translate('mod.details.title')}>
            {isError && <Notice tone="error" text={translate('failure.loadMod')} />}
            {mod && (
                <>
                    <TextCard
                        isRequired
                        autoFocus
                        label={translate('common.name')}
                        value={mod.name}
                        maxLength={MAX_NAME_LENGTH}
                        onChange={(name) => editMod((draft) => (draft.name = name))}
                    />
                    <TextCard
                        isMultiline
                        label={translate('mod.description')}
                        placeholder={translate('mod.description.placeholder')}
                        value={mod.description}
                        maxLength={MAX_DESCRIPTION_LENGTH}
                        onChange={(description) => editMod((draft) => (draft.description = description))}
                    />
                </>
            )}
            <Button label={translate('common.done')} icon={Check} variant="primary" onPress={sheet.dismissSheet} />
        </Sheet>
    );
}
