// Import this before any other module, so that they load without the Node APIs that a phone lacks.
delete process.emitWarning;
for (const className of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
    delete Intl[className];
}
