import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ModElement } from '@/core/mod/elementSchema';
import { useTranslate } from '@/hooks/useTranslate';

import { describeElement } from './describeElement';
import { ElementThumbnail } from './ElementThumbnail';

type ElementSummaryListProps = { elements: ModElement[] };

/** A read-only list of some elements of the open mod. */
export function ElementSummaryList({ elements }: ElementSummaryListProps) {
    const translate = useTranslate();

    return (
        <RowGroup>
            {elements.map((element) => (
                <DetailRow
                    key={element.id}
                    leading={<ElementThumbnail element={element} size={52} />}
                    title={element.displayName}
                    subtitle={describeElement(element, translate)}
                />
            ))}
        </RowGroup>
    );
}
