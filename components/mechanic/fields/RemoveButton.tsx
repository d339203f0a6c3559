import Trash from 'lucide-react-native/icons/trash';

import { IconButton } from '@/components/ui/IconButton';
import { useTranslate } from '@/hooks/useTranslate';

type RemoveButtonProps = { name: string; onPress: () => void };

export function RemoveButton({ name, onPress }: RemoveButtonProps) {
    const translate = useTranslate();
    return <IconButton label={translate('common.remove', { name })} icon={Trash} variant="muted" onPress={onPress} />;
}
