import { NbtFloat, type NbtTag } from 'deepslate/nbt';

/** In NBT a boolean is a byte, a number is an int and a bigint is a long. */
export type LevelFields = { [name: string]: boolean | number | bigint | string | number[] | NbtTag | LevelFields };

const GAME_VERSION = [1, 21, 110, 0, 0];
// The height that the game stores for a spawn point on the topmost block.
const TOPMOST_BLOCK_Y = 32767;

const FORMAT_FIELDS = {
    baseGameVersion: '*',
    InventoryVersion: '1.21.110',
    lastOpenedWithVersion: GAME_VERSION,
    MinimumCompatibleClientVersion: GAME_VERSION,
    NetworkVersion: 843,
    Platform: 2,
    WorldVersion: 1,
    experiments: { experiments_ever_used: false, saved_with_toggled_experiments: false },
};

const TERRAIN_FIELDS = {
    FlatWorldLayers: JSON.stringify({
        biome_id: 1,
        block_layers: [
            { block_name: 'minecraft:bedrock', count: 1 },
            { block_name: 'minecraft:dirt', count: 2 },
            { block_name: 'minecraft:grass_block', count: 1 },
        ],
        encoding_version: 6,
        preset_id: 'ClassicFlat',
        world_version: 'version.post_1_18',
    }),
    BiomeOverride: '',
    RandomSeed: 1n,
    SpawnX: 0,
    SpawnY: TOPMOST_BLOCK_Y,
    SpawnZ: 0,
    LimitedWorldOriginX: 0,
    LimitedWorldOriginY: TOPMOST_BLOCK_Y,
    LimitedWorldOriginZ: 0,
    limitedWorldDepth: 16,
    limitedWorldWidth: 16,
    NetherScale: 8,
    serverChunkTickRange: 4,
    spawnMobs: true,
    SpawnV1Villagers: false,
    bonusChestEnabled: false,
    bonusChestSpawned: false,
    startWithMapEnabled: false,
    CenterMapsToOrigin: false,
};

const TIME_AND_WEATHER_FIELDS = {
    Time: 1n,
    currentTick: 1n,
    daylightCycle: 0,
    worldStartCount: 0xfffffffen,
    lightningLevel: new NbtFloat(0),
    lightningTime: 120_000,
    rainLevel: new NbtFloat(0),
    rainTime: 96_000,
};

const PLAYER_FIELDS = {
    abilities: {
        attackmobs: true,
        attackplayers: true,
        build: true,
        doorsandswitches: true,
        flying: false,
        flySpeed: new NbtFloat(0.05),
        instabuild: false,
        invulnerable: false,
        lightning: false,
        mayfly: false,
        mine: true,
        op: false,
        opencontainers: true,
        teleport: false,
        verticalFlySpeed: new NbtFloat(1),
        walkSpeed: new NbtFloat(0.1),
    },
    permissionsLevel: 0,
    playerPermissionsLevel: 1,
    ForceGameType: false,
    hasBeenLoadedInCreative: true,
    IsHardcore: false,
    PlayerHasDied: false,
};

const MULTIPLAYER_FIELDS = {
    MultiplayerGame: true,
    MultiplayerGameIntent: true,
    LANBroadcast: true,
    LANBroadcastIntent: true,
    PlatformBroadcastIntent: 2,
    XBLBroadcastIntent: 2,
    texturePacksRequired: false,
    useMsaGamertagsOnly: false,
};

/** The world comes from no template, editor or Education edition, and nothing in it is locked. */
const ORIGIN_FIELDS = {
    ConfirmedPlatformLockedContent: false,
    editorWorldType: 0,
    educationFeaturesEnabled: false,
    eduOffer: 0,
    hasLockedBehaviorPack: false,
    hasLockedResourcePack: false,
    HasUncompleteWorldFileOnDisk: false,
    immutableWorld: false,
    isCreatedInEditor: false,
    isExportedFromEditor: false,
    isFromLockedTemplate: false,
    isFromWorldTemplate: false,
    isRandomSeedAllowed: false,
    isSingleUseWorld: false,
    isWorldTemplateOptionLocked: false,
    prid: '',
    requiresCopiedPackRemovalCheck: false,
    world_policies: {},
};

const GAME_RULES = {
    commandblockoutput: true,
    commandblocksenabled: true,
    dodaylightcycle: true,
    doentitydrops: true,
    dofiretick: true,
    doimmediaterespawn: false,
    doinsomnia: true,
    dolimitedcrafting: false,
    domobloot: true,
    domobspawning: true,
    dotiledrops: true,
    doweathercycle: true,
    drowningdamage: true,
    falldamage: true,
    firedamage: true,
    freezedamage: true,
    functioncommandlimit: 10_000,
    locatorbar: true,
    maxcommandchainlength: 65_535,
    mobgriefing: true,
    naturalregeneration: true,
    playerssleepingpercentage: 100,
    projectilescanbreakblocks: true,
    pvp: true,
    randomtickspeed: 1,
    recipesunlock: true,
    respawnblocksexplode: true,
    sendcommandfeedback: true,
    showbordereffect: true,
    showcoordinates: false,
    showdaysplayed: false,
    showdeathmessages: true,
    showrecipemessages: true,
    showtags: true,
    spawnradius: 10,
    tntexplodes: true,
    tntexplosiondropdecay: false,
};

/** The settings of an ordinary new world. Names and types are those of a `level.dat` that the game 1.21.110 saved. */
export const DEFAULT_LEVEL_FIELDS: LevelFields = {
    ...FORMAT_FIELDS,
    ...TERRAIN_FIELDS,
    ...TIME_AND_WEATHER_FIELDS,
    ...PLAYER_FIELDS,
    ...MULTIPLAYER_FIELDS,
    ...ORIGIN_FIELDS,
    ...GAME_RULES,
};
