import type { Page } from '@playwright/test';
import { uniq } from 'es-toolkit';

import { findAxeViolations } from './findAxeViolations';
import { findSmallTargets } from './findSmallTargets';
import { findTextDefects } from './findTextDefects';

/** Returns one line for each accessibility violation and each text that does not fit. */
export async function auditPage(page: Page): Promise<string[]> {
    return uniq([...(await auditAccessibility(page)), ...(await findTextDefects(page))]);
}

/** Returns the findings that do not depend on the installed fonts. */
export async function auditAccessibility(page: Page): Promise<string[]> {
    return [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
}
