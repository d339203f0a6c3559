import { Directory, File, Paths } from 'expo-file-system';

import type { StorePath } from '@/services/FileStore';

export function resolveFile(path: StorePath): File {
    return new File(resolveUri(path));
}

export function resolveDirectory(path: StorePath): Directory {
    return new Directory(resolveUri(path));
}

function resolveUri(path: StorePath): string {
    const [rootName, ...segments] = path.split('/');
    return Paths.join(rootName === 'documents' ? Paths.document : Paths.cache, ...segments);
}
