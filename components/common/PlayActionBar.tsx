import Earth from 'lucide-react-native/icons/earth';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';

import { ActionBar } from '@/components/shell/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { PlayTarget } from '@/hooks/usePlayFlow';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';

type PlayActionBarProps = { isLocked?: boolean; onPlay: (target: PlayTarget) => void };

export function PlayActionBar({ isLocked = false, onPlay }: PlayActionBarProps) {
    const translate = useTranslate();

    return (
        <ActionBar>
            {!isLocked && <NewWorldButton onPress={() => onPlay('world')} />}

            <Button
                isFlexible
                flexWeight={3}
                label={translate('play.game')}
                icon={isLocked ? Lock : Play}
                variant={isLocked ? 'secondary' : 'play'}
                size="large"
                isDisabled={isLocked}
                onPress={() => onPlay('game')}
            />
        </ActionBar>
    );
}

function NewWorldButton({ onPress }: { onPress: () => void }) {
    const label = useTranslate()('play.world');
    const { isNarrow, isWide } = useWindowSizeClass();

    if (isNarrow) return <IconButton isLarge label={label} icon={Earth} variant="secondary" onPress={onPress} />;
    return <Button flexWeight={2} label={label} icon={Earth} size={isWide ? 'regular' : 'small'} onPress={onPress} />;
}
