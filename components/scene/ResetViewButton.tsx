import Scan from 'lucide-react-native/icons/scan';

import { IconButton } from '@/components/ui/IconButton';
import { useTranslate } from '@/hooks/useTranslate';

type ResetViewButtonProps = { variant?: 'overlay' | 'raised'; onPress: () => void };

export function ResetViewButton({ variant = 'overlay', onPress }: ResetViewButtonProps) {
    const translate = useTranslate();
    return <IconButton label={translate('viewport.resetView')} icon={Scan} variant={variant} onPress={onPress} />;
}
