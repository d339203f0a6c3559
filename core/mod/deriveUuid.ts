import { parse, v4, v5 } from 'uuid';

/** Returns a UUID that depends only on its arguments, marked as version 4 because manifest schemas require that. */
export function deriveUuid(parentUuid: string, name: string): string {
    return v4({ random: parse(v5(name, parentUuid)) });
}
