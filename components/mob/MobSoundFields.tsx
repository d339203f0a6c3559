import Volume from 'lucide-react-native/icons/volume-2';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { accentColors } from '@/components/ui/theme';
import { isMobBaseId, type MobBaseId } from '@/core/catalog/mobs/mobBases';
import { useTranslate } from '@/hooks/useTranslate';

import { MobBaseRow } from './MobBaseRow';
import { useEditMob, type MobProps } from './useEditMob';

const FALLBACK_SOUND_SET_ID: MobBaseId = 'wolf';

export function MobSoundFields({ mob }: MobProps) {
    const translate = useTranslate();
    const { setFields } = useEditMob(mob);
    const defaultSoundSetId = isMobBaseId(mob.baseId) ? mob.baseId : FALLBACK_SOUND_SET_ID;

    return (
        <>
            <SwitchRow
                label={translate('mobEditor.hasSounds')}
                description={translate('mobEditor.hasSounds.description')}
                icon={Volume}
                iconColor={accentColors.blue}
                value={mob.soundSetId !== null}
                onChange={(hasSounds) => setFields({ soundSetId: hasSounds ? defaultSoundSetId : null })}
            />
            {isMobBaseId(mob.soundSetId) && (
                <MobBaseRow
                    title={translate('mobEditor.soundSet')}
                    pickerTitle={translate('mobEditor.soundSet.pickerTitle')}
                    baseId={mob.soundSetId}
                    onSelect={(soundSetId) => setFields({ soundSetId })}
                />
            )}
        </>
    );
}
