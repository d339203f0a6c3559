import Package from 'lucide-react-native/icons/package';

import { DropFields } from '@/components/editor/DropFields';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { accentColors } from '@/components/ui/theme';
import { useTranslate } from '@/hooks/useTranslate';

import { useEditBlock, type BlockProps } from './useEditBlock';

export function BlockDropFields({ block }: BlockProps) {
    const translate = useTranslate();
    const { setFields } = useEditBlock(block);

    return (
        <>
            <SwitchRow
                label={translate('blockEditor.dropsItself')}
                description={translate('blockEditor.dropsItself.description')}
                icon={Package}
                iconColor={accentColors.orange}
                value={block.dropsItself}
                onChange={(dropsItself) => setFields({ dropsItself })}
            />
            {!block.dropsItself && (
                <DropFields
                    drops={block.drops}
                    emptyText={translate('blockEditor.noDrops')}
                    onChange={(drops) => setFields({ drops })}
                />
            )}
        </>
    );
}
