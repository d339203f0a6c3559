import { z } from 'zod';

import { MAX_NAME_LENGTH } from './elementBaseSchema';
import { elementSchema } from './elementSchema';
import { textureSchema } from './textureSchema';

export const MOD_FORMAT_VERSION = 1;
export const MAX_DESCRIPTION_LENGTH = 200;
export const MAX_ELEMENT_COUNT = 200;
export const MAX_VERSION_COMPONENT = 65535;
export const PACK_ICON_SIZE_PX = 64;

const versionComponentSchema = z.int().min(0).max(MAX_VERSION_COMPONENT);

export const modSchema = z.object({
    formatVersion: z.literal(MOD_FORMAT_VERSION),
    id: z.uuid(),
    name: z.string().min(1).max(MAX_NAME_LENGTH),
    description: z.string().max(MAX_DESCRIPTION_LENGTH),
    /** Frozen by the first export. Until then the namespace follows `name`. */
    exportedNamespace: z
        .string()
        .regex(/^[a-z][a-z0-9]{1,7}_[0-9a-f]{6}$/)
        .nullable(),
    behaviorPackUuid: z.uuid(),
    resourcePackUuid: z.uuid(),
    /** Major, minor and patch of the latest export. */
    version: z.tuple([versionComponentSchema, versionComponentSchema, versionComponentSchema]),
    /** The painted pack icon, or null to render one from the first element. */
    icon: textureSchema.nullable(),
    /** Hands the mod's spawn eggs and items to each player who joins a world. */
    givesItemsOnJoin: z.boolean(),
    status: z.enum(['draft', 'problems', 'ready']),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    elements: z.array(elementSchema),
});

export type Mod = z.infer<typeof modSchema>;
export type ModStatus = Mod['status'];
export type ModVersion = Mod['version'];
