import fc from 'fast-check';

import { VANILLA_ITEM_IDS } from '@/core/catalog/items/vanillaItems';
import { VANILLA_MOBS } from '@/core/catalog/mobs/vanillaMobs';
import { elementSchema } from '@/core/mod/elementSchema';
import { isMob } from '@/core/mod/mob/isMob';
import { isCraftable } from '@/core/mod/recipe/craftable';
import { createElementReference, referenceSchema } from '@/core/mod/reference';

import { createSchemaArbitrary } from './createSchemaArbitrary';

const PRESERVED_FIELD_NAMES = [
    ...['id', 'exportedName', 'baseId', 'soundSetId', 'spriteId', 'itemType'],
    ...['model', 'floors', 'skin', 'texture', 'textures', 'wornTexture'],
];
const MOB_FIELD_NAMES = ['mob', 'minion', 'sourceMob', 'target'];
const TEXTS = ['', 'Rex', 'Rex projectile', '9 lives', 'Дракон 🐉', '"@a" 100%s \\', 'a\nkill @e #§k', 'x'.repeat(32)];

/** Generates variants of `mod` that keep each element's id and art, and vary its settings, texts and references. */
export function createModArbitrary(mod) {
    const references = createReferenceArbitraries(mod.elements);
    const elements = fc.tuple(...mod.elements.map((element) => createElementArbitrary(element, references)));
    return fc.record({ elements, givesItemsOnJoin: fc.boolean() }).map((fields) => ({ ...mod, ...fields }));
}

function createElementArbitrary(element, references) {
    return createSchemaArbitrary(findObjectSchema(elementSchema, element), (schema, fieldName) => {
        if (PRESERVED_FIELD_NAMES.includes(fieldName)) return fc.constant(element[fieldName]);
        if (schema === referenceSchema) return selectReferenceArbitrary(fieldName, references);
        return schema.type === 'string' ? fc.constantFrom(...TEXTS) : undefined;
    });
}

function findObjectSchema(schema, element) {
    if (schema.type !== 'union') return schema;
    const matchingSchema = schema.options.find((option) => option.safeParse(element).success);
    return findObjectSchema(matchingSchema, element);
}

/** One reference in 20 ignores what its field needs. */
function selectReferenceArbitrary(fieldName, { mobs, items, untyped }) {
    if (fieldName === 'subject') return fc.oneof(mobs, items);
    const typed = MOB_FIELD_NAMES.includes(fieldName) ? mobs : items;
    return fc.oneof({ arbitrary: typed, weight: 19 }, { arbitrary: untyped, weight: 1 });
}

function createReferenceArbitraries(elements) {
    const mobIds = VANILLA_MOBS.map(({ summonId }) => summonId);
    return {
        mobs: createReferenceArbitrary(elements.filter(isMob), mobIds),
        items: createReferenceArbitrary(elements.filter(isCraftable), VANILLA_ITEM_IDS),
        untyped: createReferenceArbitrary(elements, ['minecraft:zombie', 'minecraft:stick', 'minecraft:no_such_id']),
    };
}

function createReferenceArbitrary(elements, vanillaIds) {
    return fc.oneof(
        fc.constantFrom(...elements).map(({ id }) => createElementReference(id)),
        fc.constantFrom(...vanillaIds).map((id) => ({ source: 'vanilla', id })),
    );
}
