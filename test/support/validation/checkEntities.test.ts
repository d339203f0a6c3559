import { validateAddon } from '../validateAddon';
import { createPng } from './fixtures/packFiles';
import { buildMutatedAddon } from './fixtures/validAddon';

const BOSS = 'BP/entities/demo_boss.json#minecraft:entity';
const COMPONENT = `${BOSS}/components/minecraft`;
const CLIENT = 'RP/entity/demo_boss.json#minecraft:client_entity/description';
const BONES = 'RP/models/entity/demo_boss.json#minecraft:geometry/0/bones';
const ROTATION = 'RP/animations/demo_idle.json#animations/animation.demo.idle/bones/body/rotation/0';
const POOL = 'BP/loot_tables/demo/boss.json#pools/0';
const TRADE = 'BP/trading/demo/boss.json#tiers/0/groups/0/trades/0';
const SPAWN_RULE = 'BP/spawn_rules/demo_boss.json#minecraft:spawn_rules';

it('accepts the allowlisted input_air_controlled', () => {
    const addonBytes = buildMutatedAddon(`${COMPONENT}:input_air_controlled`, { strafe_speed_modifier: 1 });

    expect(validateAddon(addonBytes)).toEqual([]);
});

it.each([
    ['additional properties minecraft:helth', `${COMPONENT}:helth`, {}],
    ['pushable_by_entity is wrong', `${COMPONENT}:pushable_by_entity`, {}],
    ['attack/damage is wrong', `${COMPONENT}:attack/damage`, { min: 1, max: 2 }],
    ['deals_damage is wrong', `${COMPONENT}:damage_sensor`, { triggers: [{ cause: 'fall', deals_damage: false }] }],
    ['health needs an integer value', `${COMPONENT}:health/max`, undefined],
    [
        'needs minecraft:attack',
        'BP/entities/demo_marker.json#minecraft:entity/components/minecraft:behavior.melee_box_attack',
        {},
    ],
    ['needs minecraft:shooter', `${COMPONENT}:behavior.ranged_attack`, { attack_radius: 15 }],
    ['needs an attack_radius', `${COMPONENT}:behavior.ranged_attack`, {}],
    ['exactly one minecraft:navigation.* component, got 2', `${COMPONENT}:navigation.hover`, {}],
    ['unknown entity demo:bolt', `${COMPONENT}:shooter`, { def: 'demo:bolt' }],
    ['unknown item minecraft:bones', `${COMPONENT}:tameable`, { tame_items: ['minecraft:bones'] }],
    ['unknown filter test health', `${COMPONENT}:environment_sensor/triggers/0/filters/all_of/1/test`, 'health'],
    ['unknown entity event demo:start_phase_2', `${BOSS}/events/demo:start_phase_2`, undefined],
    ['unknown entity property demo:phase', `${BOSS}/description/properties`, undefined],
    ['queue_command may not run', `${BOSS}/events/demo:end_phase_2/queue_command`, { command: 'say hi' }],
    ['demo:phase_2', `${BOSS}/component_groups/demo:phase_2`, undefined],
    ['missing .lang key action.hint.exit.demo:boss', `${COMPONENT}:rideable`, { seat_count: 1 }],
    ['missing file BP/trading/demo/boss.json', 'BP/trading/demo/boss.json', undefined],
    ['missing client entity for demo:boss', 'RP/entity/demo_boss.json', undefined],
    ['unknown entity demo:ghost', `${SPAWN_RULE}/description/identifier`, 'demo:ghost'],
    ['unknown sound mob.zombie.ouch', 'RP/sounds.json#entity_sounds/entities/demo:boss/events/hurt', 'mob.zombie.ouch'],
    ['geometry.demo.missing', `${CLIENT}/geometry/default`, 'geometry.demo.missing'],
    ['animation.demo.missing', `${CLIENT}/animations/idle`, 'animation.demo.missing'],
    ['controller.render.demo.missing', `${CLIENT}/render_controllers/0`, 'controller.render.demo.missing'],
    ['textures/demo/entity/boss', 'RP/textures/demo/entity/boss.png', undefined],
    ["geometry's size 16x16, got 32x32", 'RP/textures/demo/entity/boss.png', createPng(32, 32)],
    ['must be another bone, got torso', `${BONES}/1/parent`, 'torso'],
    ['duplicate bone body', `${BONES}/1/name`, 'body'],
    ['3 non-negative integers, got [4,4]', `${BONES}/0/cubes/0/size`, [4, 4]],
    ['exceeds the 16x16 texture', `${BONES}/0/cubes/0/uv`, [1, 0]],
    ['unbalanced Molang', ROTATION, 'math.sin(query.life_time * 90'],
    ['JavaScript value in Molang', ROTATION, 'query.life_time * NaN'],
    ['only vanilla mobs support', ROTATION, 'query.tail_angle'],
    ['Unknown molang query function: is_attacking', ROTATION, 'query.is_attacking'],
    ['unknown item minecraft:cobweb', `${POOL}/entries/0/name`, 'minecraft:cobweb'],
    ['min 3 above max 2', `${POOL}/entries/0/functions/0/count/min`, 3],
    ['chance must be between 0 and 1, got 25', `${POOL}/conditions/0/chance`, 25],
    ['unknown item demo:coin', `${TRADE}/wants/0/item`, 'demo:coin'],
    ['quantity of demo:sword must be between 1 and 1', `${TRADE}/gives/0/quantity`, 2],
    ['a trade needs 1 or 2 wants', `${TRADE}/wants`, []],
])('reports "%s"', (expected, location, value) => {
    expect(validateAddon(buildMutatedAddon(location, value))).toContainEqual(expect.stringContaining(expected));
});
