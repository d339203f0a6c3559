import { validateAddon } from '../validateAddon';
import { buildMutatedAddon } from './fixtures/validAddon';

const FUNCTION_PATH = 'BP/functions/demo/give_reward.mcfunction';

it.each([
    ['/give @s diamond', 'command must not start with a slash'],
    ['giv @s diamond', 'unknown command giv'],
    ['give @s', 'give expects ITEM, got nothing'],
    ['give @s demo:cake', 'give expects ITEM, got demo:cake'],
    ['give @s demo:marker_spawn_egg', 'give expects ITEM, got demo:marker_spawn_egg'],
    ['give @s diamond 1.5', 'give expects INT, got 1.5'],
    ['kill @s now', 'kill expects the end of the line, got now'],
    ['effect @s speeed 5', 'effect expects CLEAREFFECTS or EFFECT, got speeed'],
    ['summon minecraft:fireball ~ ~ ~', 'summon expects ENTITYTYPE, got minecraft:fireball'],
    ['particle minecraft:heart_particle ^ ~ ^', 'particle expects POSITION_FLOAT, got ^'],
    ['execute as @a', 'execute expects EXECUTECHAINEDOPTION_0, got nothing'],
    ['execute as @a at @s run give @s demo:cake', 'give expects ITEM, got demo:cake'],
    ['execute if block ~ ~ ~ oak_door run kill @s', 'execute expects BLOCK, got oak_door'],
    ['execute if score @s demo.timer matches 5..1', 'range 5..1 is empty'],
    ['kill @e[distance=..5]', 'unknown selector argument distance'],
    ['kill @e[r=1,r=2]', 'repeated selector argument in @e[r=1,r=2]'],
    ['kill @e[r=1', 'unbalanced brackets in kill @e[r=1'],
    ['kill @e[type=demo:ghost]', 'unknown entity demo:ghost'],
    ['kill @a[hasitem={item=demo:cake}]', 'unknown item demo:cake'],
    ['kill @a[hasitem={item=demo:pie,location=mainhand}]', 'unknown hasitem location mainhand'],
    ['kill @a[scores={demo.kills=1..}]', 'unknown objective demo.kills'],
    ['kill @e[type=demo:marker,has_property={demo:phase=2}]', 'unknown entity property demo:phase'],
    ['scoreboard players add @s demo.kills 1', 'unknown objective demo.kills'],
    ['execute as @a run function demo/missing', 'unknown function demo/missing'],
    ['event entity @s demo:vanish', 'unknown entity event demo:vanish'],
    ['event entity @e[type=demo:boss] demo:despawn', 'unknown entity event demo:despawn'],
    ['playsound random.level_up @a', 'unknown sound random.level_up'],
    ['structure load demo:tower ~ ~ ~', 'unknown structure demo:tower'],
    ['tellraw @s {"text":"Hello"}', 'message needs a rawtext list'],
    ['tellraw @s {"rawtext":[{"translate":"demo.greeting"}]}', 'missing .lang key demo.greeting'],
    ['tellraw @s {"rawtext":[{"translate":"entity.zombi.name"}]}', 'missing .lang key entity.zombi.name'],
    ['tellraw @s {"rawtext":[{"score":{"name":"*","objective":"demo.kills"}}]}', 'unknown objective demo.kills'],
])('rejects %s', (line, expected) => {
    expect(validateAddon(buildMutatedAddon(FUNCTION_PATH, line))).toContain(`${FUNCTION_PATH}:1: ${expected}`);
});

it('reports an unknown function in tick.json', () => {
    const addonBytes = buildMutatedAddon('BP/functions/tick.json#values/0', 'demo/missing');

    expect(validateAddon(addonBytes)).toContain('BP/functions/tick.json: unknown function demo/missing');
});
