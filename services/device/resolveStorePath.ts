import { Directory, File, Paths } from 'expo-file-system';

import type { StorePath } from '@/services/FileStore';

// Each read of `Paths.document` or `Paths.cache` parses a URL in JavaScript and creates a native object.
const DOCUMENTS_URI = Paths.document.uri;
const CACHE_URI = Paths.cache.uri;

export function resolveFile(path: StorePath): File {
    return new File(...listUriSegments(path));
}

export function resolveDirectory(path: StorePath): Directory {
    return new Directory(...listUriSegments(path));
}

function listUriSegments(path: StorePath): string[] {
    const [rootName, ...segments] = path.split('/');
    return [rootName === 'documents' ? DOCUMENTS_URI : CACHE_URI, ...segments];
}
