import { z } from 'zod';

import { FAKE_AD_MODES } from '../services/fakeAdProvider';
import { DISK_MODES } from '../services/faultyFileStore';

const previewOptionsSchema = z.object({
    game: z.enum(['installed', 'missing']).default('installed'),
    network: z.enum(['online', 'offline']).default('online'),
    ad: z.enum(FAKE_AD_MODES).default('instant'),
    disk: z.enum(DISK_MODES).default('free'),
    samples: z.stringbool().default(false),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Reads the settings of the stand-ins from a URL's query string. */
export function parsePreviewOptions(queryString: string): PreviewOptions {
    const result = previewOptionsSchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)));
    if (!result.success) throw new Error(`Invalid preview URL ${queryString}\n${z.prettifyError(result.error)}`);
    return result.data;
}
