import type { StructureTemplate } from './structureTemplate';
import { dungeonTemplate } from './templates/dungeon';
import { houseTemplate } from './templates/house';
import { towerTemplate } from './templates/tower';

export const STRUCTURE_TEMPLATE_IDS = ['house', 'tower', 'dungeon'] as const;

export type StructureTemplateId = (typeof STRUCTURE_TEMPLATE_IDS)[number];

export const STRUCTURE_TEMPLATES: Record<StructureTemplateId, StructureTemplate> = {
    house: houseTemplate,
    tower: towerTemplate,
    dungeon: dungeonTemplate,
};
