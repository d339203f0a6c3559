import { FORMAT_VERSIONS } from '../formatVersions';

export function buildAttachableFile(description: object): object {
    return { format_version: FORMAT_VERSIONS.attachable, 'minecraft:attachable': { description } };
}
