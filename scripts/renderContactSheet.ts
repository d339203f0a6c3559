import { chromium } from '@playwright/test';

import { colors } from '@/components/ui/theme';
import { isMobBaseId, MOB_BASE_IDS, MOB_BASES, type MobBaseId } from '@/core/catalog/mobs/mobBases';
import { THREE_QUARTER_VIEW } from '@/core/model/presentation';
import { createPngDataUri, encodePng } from '@/core/paint/png';
import { translateToEnglish } from '@/dev/samples/sampleMod';

import { renderModelArt } from './assets/renderArt';
import { getChromiumLaunchOptions } from './chromium';
import { exitWithUsage, parseCommandLine, resolveUserPath } from './commandLine';

const USAGE = 'npm run contact-sheet -- <outputPath> [baseId...]';
const VIEWS = [THREE_QUARTER_VIEW, { yawDegrees: -125, pitchDegrees: 25 }];
const IMAGE_SIZE_PX = 150;
const COLUMN_COUNT = 6;

function createFigureHtml(baseId: MobBaseId): string {
    const images = VIEWS.map((view) => {
        const png = encodePng(renderModelArt(MOB_BASES[baseId], IMAGE_SIZE_PX, view));
        return `<img src="${createPngDataUri(png)}">`;
    });
    return `<div style="padding: 6px">${images.join('')}<div>${translateToEnglish(`mob.${baseId}.name`)}</div></div>`;
}

async function renderContactSheet(outputPath: string, baseIds: MobBaseId[]): Promise<void> {
    const browser = await chromium.launch(getChromiumLaunchOptions());
    const page = await browser.newPage();
    await page.setContent(`
        <main style="display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, max-content);
            background: ${colors.surface}; color: ${colors.text}; font: 15px sans-serif; text-align: center">
            ${baseIds.map(createFigureHtml).join('')}
        </main>`);
    await page.getByRole('main').screenshot({ path: outputPath });
    await browser.close();
}

function parseBaseId(baseId: string): MobBaseId {
    if (isMobBaseId(baseId)) return baseId;
    return exitWithUsage(USAGE, `baseId must be one of ${MOB_BASE_IDS.join(', ')}; got ${baseId}`);
}

const [outputPath = '', ...baseIds] = parseCommandLine(USAGE, { allowPositionals: true }).positionals;
if (!outputPath.endsWith('.png')) exitWithUsage(USAGE, `outputPath must end with .png, got "${outputPath}"`);
void renderContactSheet(resolveUserPath(outputPath), baseIds.length > 0 ? baseIds.map(parseBaseId) : MOB_BASE_IDS);
