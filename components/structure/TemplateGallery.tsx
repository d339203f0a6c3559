import Crown from 'lucide-react-native/icons/crown';
import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenNewElement } from '@/components/editor/useOpenNewElement';
import { AppHeader } from '@/components/shell/AppHeader';
import { PageTitle } from '@/components/shell/PageTitle';
import { Screen } from '@/components/shell/Screen';
import { layout } from '@/components/ui/theme';
import { STRUCTURE_TEMPLATE_IDS, type StructureTemplateId } from '@/core/catalog/structures/structureTemplates';
import { createTemplateElements } from '@/core/mod/structure/createTemplateElements';
import { useTranslate } from '@/hooks/useTranslate';
import { MenuSheet } from '@/sheets/MenuSheet';

import { TemplateCard } from './TemplateCard';

export function TemplateGallery({ modId }: { modId?: string }) {
    const translate = useTranslate();
    const insets = useSafeAreaInsets();
    const openNewElement = useOpenNewElement(modId);
    const [isHouseMenuOpen, setIsHouseMenuOpen] = useState(false);

    function openTemplate(templateId: StructureTemplateId, hasBoss: boolean): void {
        openNewElement((context) => createTemplateElements(templateId, context, { hasBoss }));
    }

    return (
        <Screen
            header={<AppHeader title={translate('category.structure')} />}
            band={
                <PageTitle
                    title={translate('structure.gallery.title')}
                    description={translate('structure.gallery.description')}
                />
            }
        >
            <ScrollView contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + layout.screenInset }]}>
                {STRUCTURE_TEMPLATE_IDS.map((templateId) => (
                    <TemplateCard
                        key={templateId}
                        templateId={templateId}
                        onPress={() =>
                            templateId === 'house' ? setIsHouseMenuOpen(true) : openTemplate(templateId, true)
                        }
                    />
                ))}
            </ScrollView>
            {isHouseMenuOpen && (
                <MenuSheet
                    title={translate('structure.gallery.bossQuestion')}
                    items={[
                        {
                            label: translate('structure.gallery.withBoss'),
                            icon: Crown,
                            onSelect: () => openTemplate('house', true),
                        },
                        {
                            label: translate('structure.gallery.withoutBoss'),
                            icon: House,
                            onSelect: () => openTemplate('house', false),
                        },
                    ]}
                    onClose={() => setIsHouseMenuOpen(false)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { padding: layout.screenInset, gap: 8 },
});
