import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

const PREVIEW_DIRECTORY = 'dev/dist';

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; close: () => void }> {
    if (!existsSync(PREVIEW_DIRECTORY)) throw new Error(`${PREVIEW_DIRECTORY} is missing. Run npm run build:preview.`);

    const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
