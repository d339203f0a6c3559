import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { useTranslate } from '@/hooks/useTranslate';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { colors } from './theme';

type SearchFieldProps = { label: string; value: string; onChange: (query: string) => void };

export function SearchField({ label, value, onChange }: SearchFieldProps) {
    const translate = useTranslate();

    return (
        <TextField
            label={label}
            placeholder={label}
            value={value}
            onChangeText={onChange}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            leading={<Icon source={Search} color={colors.textMuted} />}
            trailing={
                value !== '' && (
                    <IconButton
                        label={translate('search.clear')}
                        icon={X}
                        variant="muted"
                        onPress={() => onChange('')}
                    />
                )
            }
        />
    );
}
