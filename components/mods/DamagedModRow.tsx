import FileX from 'lucide-react-native/icons/file-x';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useTranslate } from '@/hooks/useTranslate';

export function DamagedModRow({ onPress }: { onPress: () => void }) {
    const translate = useTranslate();

    return (
        <RowGroup>
            <ListRow
                title={translate('myMods.damaged.title')}
                subtitle={translate('myMods.damaged.description')}
                leading={<IconBadge icon={FileX} tone="error" size={56} />}
                onPress={onPress}
            />
        </RowGroup>
    );
}
