import { z } from 'zod';

import type { Setting } from '@/storage/settings';

export const IDEA_TOPICS = ['mob', 'item', 'feature', 'problem'] as const;
export const MAX_IDEA_LENGTH = 500;

const ideaDraftSchema = z.object({ topic: z.enum(IDEA_TOPICS), text: z.string() });

export type IdeaDraft = z.infer<typeof ideaDraftSchema>;

export const EMPTY_IDEA_DRAFT: IdeaDraft = { topic: 'mob', text: '' };

/** The draft stays until the user clears it, because the app cannot tell whether a mail was sent. */
export const IDEA_DRAFT_SETTING: Setting<IdeaDraft> = { key: 'ideaDraft', schema: ideaDraftSchema };
