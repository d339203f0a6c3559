import { attempt } from 'es-toolkit/util/attempt';
import { strFromU8 } from 'fflate';
import { z } from 'zod';

const versionedSchema = z.object({ formatVersion: z.number() });

/** Parses a JSON file, and tells one that a later app version wrote from one that is missing or damaged. */
export function parseVersionedJson<Value extends object>(
    bytes: Uint8Array | undefined,
    schema: z.ZodType<Value>,
    supportedVersion: number,
): Value | 'newerFormat' | 'damaged' {
    const [, json] = attempt((): unknown => bytes && JSON.parse(strFromU8(bytes)));
    const header = versionedSchema.safeParse(json).data;
    if (header && header.formatVersion > supportedVersion) return 'newerFormat';
    return schema.safeParse(json).data ?? 'damaged';
}
