// Deletes the APIs that a phone lacks. It must run before any other module, and has no import or type annotation,
// because the browser tests load it as a plain script.
{
    const missingApis = [
        [globalThis, ['FinalizationRegistry', 'Float16Array', 'SharedArrayBuffer']],
        [globalThis.process ?? {}, ['emitWarning']],
        [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
        [Array, ['fromAsync']],
        [Array.prototype, ['toSorted']],
        [Object, ['groupBy']],
        [Map, ['groupBy']],
        [Map.prototype, ['getOrInsert', 'getOrInsertComputed']],
        [Uint8Array, ['fromBase64', 'fromHex']],
        [Uint8Array.prototype, ['toBase64', 'toHex']],
        [Object.getPrototypeOf(Uint8Array.prototype), ['toReversed', 'toSorted', 'with']],
        [
            globalThis.Iterator?.prototype ?? {},
            ['drop', 'every', 'filter', 'find', 'flatMap', 'forEach', 'map', 'reduce', 'some', 'take', 'toArray'],
        ],
    ];
    for (const [owner, names] of missingApis) names.forEach((name) => delete owner[name]);
}
