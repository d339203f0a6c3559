import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/ServicesContext';
import { useTranslate } from '@/hooks/useTranslate';

/** On iOS the file reaches the game only if the user picks the game in the share sheet. */
export function ShareSheetHint() {
    const translate = useTranslate();
    const { usesShareSheet } = useServices().gameLauncher;
    return usesShareSheet && <Notice tone="info" text={translate('play.shareSheetHint')} />;
}
