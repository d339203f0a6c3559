import { readAddonFiles } from './validation/addonFiles';
import { checkSchemas } from './validation/checkSchemas';
import { runDiagnoser } from './validation/runDiagnoser';

const CHECKS = [checkSchemas, runDiagnoser];

/** Returns one `<path>: <message>` finding per fault of an `.mcaddon`, or an empty list when it is valid. */
export function validateAddon(addonBytes: Uint8Array): string[] {
    const files = readAddonFiles(addonBytes);
    const decodeFindings = files.filter((file) => file.decodeError).map((file) => `${file.path}: ${file.decodeError}`);
    if (decodeFindings.length > 0) return decodeFindings;
    return CHECKS.flatMap((check) => [...check({ files })]);
}
