import { addItems, removeItems } from '../inventory';
import { assertSupportedKeys, throwUnsupported } from '../worldState';
import { resolveRawText } from './rawText';
import { selectPlayers } from './selectors';

export function runGive(state, context, args) {
    assertSupportedKeys('give', args, ['player', 'itemName', 'amount']);
    for (const player of selectPlayers(state, context, args.player))
        addItems(state, player, args.itemName, args.amount ?? 1);
}

/** -1 stands for any `data` and for an unlimited `maxCount`. Every item has the data value 0 in the simulator. */
export function runClear(state, context, { player: target, itemName, data = -1, maxCount = -1 }) {
    if (!itemName) throwUnsupported('clear without an item');
    if (data > 0) return;
    for (const player of selectPlayers(state, context, target))
        removeItems(player, itemName, maxCount === -1 ? Infinity : maxCount);
}

export function runTellRaw(state, context, args) {
    sendMessage(state, context, args.target, 'chat', args['raw json message']);
}

export function runTitleRaw(state, context, args) {
    assertSupportedKeys('titleraw', args, ['player', 'titleLocation', 'raw json titleText']);
    sendMessage(state, context, args.player, args.titleLocation, args['raw json titleText']);
}

function sendMessage(state, context, target, channel, message) {
    for (const player of selectPlayers(state, context, target)) {
        player.messages.push({ channel, text: resolveRawText(state, context, player, message) });
    }
}

export function runPlaySound(state, context, { sound, player: target }) {
    if (!target) throwUnsupported('playsound without a player');
    const listeners = selectPlayers(state, context, target);
    if (listeners.length > 0) state.sounds.push({ name: sound, listeners });
}
