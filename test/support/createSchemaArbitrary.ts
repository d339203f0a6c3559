import { mapValues } from 'es-toolkit';
import fc from 'fast-check';

/**
 * Creates a fast-check arbitrary of values of the zod `schema`. `findOverride(schema, fieldName)` may return the
 * arbitrary to use for any nested schema, and must do so for strings.
 */
export function createSchemaArbitrary(schema, findOverride, fieldName) {
    const override = findOverride(schema, fieldName);
    if (override) return override;

    const createNested = (nestedSchema, name = fieldName) => createSchemaArbitrary(nestedSchema, findOverride, name);
    const isValid = (value) => schema.safeParse(value).success;
    switch (schema.type) {
        case 'object':
            return fc.record(mapValues(schema.shape, createNested), { noNullPrototype: true });
        case 'union':
            return fc.oneof(...schema.options.map((option) => createNested(option)));
        case 'nullable':
            return fc.option(createNested(schema.unwrap()));
        case 'array':
            return fc.array(createNested(schema.element)).filter(isValid);
        case 'enum':
            return fc.constantFrom(...schema.options);
        case 'literal':
            return fc.constant(schema.value);
        case 'boolean':
            return fc.boolean();
        case 'number':
            return fc.oneof(
                fc.constantFrom(schema.minValue, schema.maxValue),
                fc.integer({ min: Math.ceil(schema.minValue), max: Math.floor(schema.maxValue) }),
            );
        default:
            throw new Error(`schema of the field ${fieldName} needs an override, got the type ${schema.type}`);
    }
}
