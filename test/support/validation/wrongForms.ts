// Forms that are too old or too new for format 1.21.90. One of them can stop the whole definition from loading.
// Sources: the update notes in MicrosoftDocs/minecraft-creator and the format histories in Bedrock-OSS/bedrock-wiki.
// Each row is a path inside `components`, without `minecraft:`, and optionally the test that makes its value wrong.

const isRangeObject = (value) => typeof value === 'object' && !Array.isArray(value);
const isString = (value) => typeof value === 'string';
const isNumeric = (value) => typeof (value.value ?? value) === 'number';
const isBoolean = (value) => typeof value === 'boolean';
const isNotInteger = (value) => !Number.isInteger(value.value ?? value);

const WRONG_FORMS = {
    entity: [
        ['free_camera_controlled'],
        ['vertical_movement_action'],
        ['pushable_by_entity'],
        ['pushable_by_block'],
        ['remove_in_peaceful'],
        ['movement.swim'],
        ['burns_in_daylight/protection_slot'],
        ['behavior.nearest_attackable_target/attack_interval', isRangeObject],
        ['behavior.look_at_player/look_time', isRangeObject],
        ['behavior.look_at_trading_player/look_time', isRangeObject],
        ['behavior.random_look_around/look_time', isRangeObject],
        ['behavior.random_hover/hover_height', isRangeObject],
        ['behavior.ranged_attack/attack_interval', isRangeObject],
        ['behavior.ranged_attack/attack_range'],
        ['behavior.ranged_attack/in_range_movement_mode'],
        ['projectile/isolated_physics'],
        ['projectile/anchor', isString],
        ['projectile/on_hit/impact_damage/difficulty_randomization'],
        ['projectile/on_hit/impact_damage/damage', isRangeObject],
        ['movement.jump/jump_delay', isRangeObject],
        ['timer/time', isRangeObject],
        ['attack/damage', isRangeObject],
        ['damage_sensor/triggers/deals_damage', isBoolean],
        ['shooter/type'],
    ],
    item: [
        ['render_offsets'],
        ['foil'],
        ['creative_category'],
        ['mining_speed'],
        ['weapon'],
        ['on_use'],
        ['on_use_on'],
        ['chargeable'],
        ['use_duration'],
        ['armor'],
        ['custom_components'],
        ['fire_resistant'],
        ['swing_duration'],
        ['swing_sounds'],
        ['icon/texture'],
        ['digger/on_dig'],
        ['digger/destroy_speeds/on_dig'],
        ['digger/destroy_speeds/speed', isNotInteger],
        ['food/effects'],
        ['food/nutrition', isNotInteger],
        ['food/saturation_modifier', isString],
        ['wearable/dispensable'],
        ['wearable/protection', isNotInteger],
        ['cooldown/type'],
        ['use_modifiers/emit_vibrations'],
        ['use_modifiers/start_sound'],
        ['use_modifiers/start_using'],
        ['damage', (value) => isNotInteger(value) || (value.value ?? value) > 255],
        ['durability/max_durability', (value) => isNotInteger(value) || value > 32767],
        ['allow_off_hand', isNumeric],
        ['can_destroy_in_creative', isNumeric],
        ['glint', isNumeric],
        ['hand_equipped', isNumeric],
        ['should_despawn', isNumeric],
    ],
    block: [
        ['destroy_time'],
        ['explosion_resistance'],
        ['block_light_emission'],
        ['block_light_filter'],
        ['unit_cube'],
        ['custom_components'],
        ['tags'],
        ['destructible_by_mining/base_time_to_destroy'],
        ['collision_box/min'],
        ['collision_box/max'],
    ],
};

/** Yields a finding for each wrong form in the `components` of a `kind`: `entity`, `item` or `block`. */
export function* checkWrongForms(kind, path, components) {
    for (const [form, isWrong = () => true] of WRONG_FORMS[kind]) {
        for (const value of selectValues(components, `minecraft:${form}`.split('/')).filter(isWrong)) {
            yield `${path}: ${form} is wrong in format 1.21.90, got ${JSON.stringify(value)}`;
        }
    }
}

function selectValues(value, [key, ...remainingKeys]) {
    if (value === undefined) return [];
    if (key === undefined) return [value];
    return [value].flat().flatMap((element) => selectValues(element[key], remainingKeys));
}
