import { activateGuide } from './activateGuide';
import { backupGuide } from './backupGuide';
import { findElementsGuide } from './findElementsGuide';
import { firstModGuide } from './firstModGuide';
import { newWorldGuide } from './newWorldGuide';
import { shareGuide } from './shareGuide';
import { troubleshootGuide } from './troubleshootGuide';
import { updateGuide } from './updateGuide';

export const BEGINNER_GUIDES = [firstModGuide, newWorldGuide, activateGuide, findElementsGuide];
export const ADVANCED_GUIDES = [updateGuide, shareGuide, backupGuide, troubleshootGuide];
export const GUIDES = [...BEGINNER_GUIDES, ...ADVANCED_GUIDES];
