import { throwUnsupported } from '../worldState';
import { selectEntities } from './selectors';
import { parseSelector } from '../../validation/commands/parseSelector';

/** Returns the text that the player `reader` sees. A key that no add-on defines stays as it is. */
export function resolveRawText(state, context, reader, node) {
    const resolveChild = (child) => resolveRawText(state, context, reader, child);
    if (node.rawtext) return node.rawtext.map(resolveChild).join('');
    if (node.text !== undefined) return node.text;
    if (node.score) {
        const { name, objective } = node.score;
        const [holder] = name.startsWith('@')
            ? selectEntities(state, context, parseSelector(name, state.content))
            : [name];
        return String(state.scoresByObjective.get(objective)?.get(name === '*' ? reader : holder) ?? '');
    }
    if (node.selector) {
        const entities = selectEntities(state, context, parseSelector(node.selector, state.content));
        return entities.map((entity) => entity.name ?? entity.typeId).join(', ');
    }
    if (node.translate) {
        const values = node.with?.rawtext?.map(resolveChild) ?? node.with ?? [];
        return fillPlaceholders(state.content.langEntries.get(node.translate) ?? node.translate, values);
    }
    return throwUnsupported(`the rawtext node ${JSON.stringify(node)}`);
}

function fillPlaceholders(template, values) {
    return template.replace(/%(.?)/g, (placeholder, ordinal) => {
        const value = values[Number(ordinal) - 1];
        if (value === undefined) throw new Error(`placeholder ${placeholder} of "${template}" has no value`);
        return value;
    });
}
