import { strToU8, zipSync } from 'fflate';

import { validateAddon } from './validateAddon';

it('reports a manifest without a header', () => {
    const manifest = strToU8('{"format_version":2}');

    const findings = validateAddon(zipSync({ 'a_bp/manifest.json': manifest, 'a_rp/manifest.json': manifest }));

    expect(findings).toContainEqual(expect.stringContaining('header'));
});
