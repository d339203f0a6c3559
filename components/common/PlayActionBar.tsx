import Earth from 'lucide-react-native/icons/earth';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';

import { ActionBar } from '@/components/shell/ActionBar';
import { Button } from '@/components/ui/Button';
import { ButtonColumn } from '@/components/ui/ButtonColumn';
import type { PlayTarget } from '@/hooks/usePlayFlow';
import { useTranslate } from '@/hooks/useTranslate';

type PlayActionBarProps = { isLocked?: boolean; onPlay: (target: PlayTarget) => void };

export function PlayActionBar({ isLocked = false, onPlay }: PlayActionBarProps) {
    const translate = useTranslate();

    return (
        <ActionBar>
            <ButtonColumn>
                {!isLocked && (
                    <Button label={translate('play.world')} icon={Earth} size="small" onPress={() => onPlay('world')} />
                )}
                <Button
                    label={translate('play.game')}
                    icon={isLocked ? Lock : Play}
                    variant={isLocked ? 'secondary' : 'play'}
                    size="large"
                    isDisabled={isLocked}
                    onPress={() => onPlay('game')}
                />
            </ButtonColumn>
        </ActionBar>
    );
}
