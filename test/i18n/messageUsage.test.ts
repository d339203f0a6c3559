import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { escapeRegExp } from 'es-toolkit';

import englishMessages from '@/i18n/messages/en.json';

const SOURCE_DIRECTORIES = ['app', 'components', 'context', 'core', 'hooks', 'sheets', 'storage'];
const ID_LITERAL_PATTERN = /(?<=['"`])[a-z]\w*\.(?:[\w.]|\$\{[^}]+\})+(?=['"`])/g;

/** Matches every dotted literal of the app's source. A template's substitution stands for one segment of an id. */
function buildUsedIdPattern() {
    const alternatives = SOURCE_DIRECTORIES.flatMap((directory) =>
        readdirSync(directory, { recursive: true }).map((path) => join(directory, path)),
    )
        .filter((path) => /\.tsx?$/.test(path))
        .flatMap((path) => readFileSync(path, 'utf8').match(ID_LITERAL_PATTERN) ?? [])
        .map((literal) =>
            literal
                .split(/\$\{[^}]+\}/)
                .map(escapeRegExp)
                .join('\\w+'),
        );
    return new RegExp(`^(${alternatives.join('|')})$`);
}

it('uses every message', () => {
    const usedIdPattern = buildUsedIdPattern();

    expect(Object.keys(englishMessages).filter((id) => !usedIdPattern.test(id))).toEqual([]);
});
