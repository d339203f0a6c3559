import { useMemo } from 'react';

import { ModIconFrame } from '@/components/common/ModIcon';
import { createBundleTextureLoader, type ModBundle } from '@/core/backup/backupFormat';
import { hashModIcon } from '@/core/thumbnail/appearanceHash';
import { renderModIcon } from '@/core/thumbnail/modIcon';
import { useThumbnailUri } from '@/hooks/queries/useThumbnailUri';

export const BUNDLE_ICON_SIZE = 72;

type BundleIconProps = { bundle: ModBundle };

/** The icon of a mod that is in a backup and not necessarily on this phone. */
export function BundleIcon({ bundle }: BundleIconProps) {
    const { mod } = bundle;
    const iconHash = useMemo(() => hashModIcon(mod), [mod]);
    const uri = useThumbnailUri(iconHash && `${mod.id}-${iconHash}`, (sizePx, onProgress) =>
        renderModIcon(mod, createBundleTextureLoader(bundle), sizePx, onProgress),
    );

    return <ModIconFrame uri={uri} size={BUNDLE_ICON_SIZE} />;
}
