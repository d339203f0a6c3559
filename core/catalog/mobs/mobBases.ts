import { allayBase } from './bases/allay';
import { armadilloBase } from './bases/armadillo';
import { axolotlBase } from './bases/axolotl';
import { batBase } from './bases/bat';
import { beeBase } from './bases/bee';
import { blazeBase } from './bases/blaze';
import { boggedBase } from './bases/bogged';
import { breezeBase } from './bases/breeze';
import { camelBase } from './bases/camel';
import { camelHuskBase } from './bases/camelHusk';
import { catBase } from './bases/cat';
import { caveSpiderBase } from './bases/caveSpider';
import { chickenBase } from './bases/chicken';
import { codBase } from './bases/cod';
import { copperGolemBase } from './bases/copperGolem';
import { cowBase } from './bases/cow';
import { crabBase } from './bases/crab';
import { creakingBase } from './bases/creaking';
import { creeperBase } from './bases/creeper';
import { dolphinBase } from './bases/dolphin';
import { donkeyBase } from './bases/donkey';
import { dragonBase } from './bases/dragon';
import { drownedBase } from './bases/drowned';
import { elderGuardianBase } from './bases/elderGuardian';
import { elephantBase } from './bases/elephant';
import { enderDragonBase } from './bases/enderDragon';
import { endermanBase } from './bases/enderman';
import { endermiteBase } from './bases/endermite';
import { evokerBase } from './bases/evoker';
import { foxBase } from './bases/fox';
import { frogBase } from './bases/frog';
import { frostbiteBase } from './bases/frostbite';
import { ghastBase } from './bases/ghast';
import { ghostBase } from './bases/ghost';
import { glowSquidBase } from './bases/glowSquid';
import { goatBase } from './bases/goat';
import { guardianBase } from './bases/guardian';
import { happyGhastBase } from './bases/happyGhast';
import { hoglinBase } from './bases/hoglin';
import { horseBase } from './bases/horse';
import { huskBase } from './bases/husk';
import { ironGolemBase } from './bases/ironGolem';
import { knightBase } from './bases/knight';
import { lionBase } from './bases/lion';
import { llamaBase } from './bases/llama';
import { magmaCubeBase } from './bases/magmaCube';
import { mooshroomBase } from './bases/mooshroom';
import { muleBase } from './bases/mule';
import { nautilusBase } from './bases/nautilus';
import { necromancerBase } from './bases/necromancer';
import { ocelotBase } from './bases/ocelot';
import { pandaBase } from './bases/panda';
import { parchedBase } from './bases/parched';
import { parrotBase } from './bases/parrot';
import { penguinBase } from './bases/penguin';
import { phantomBase } from './bases/phantom';
import { pigBase } from './bases/pig';
import { piglinBase } from './bases/piglin';
import { piglinBruteBase } from './bases/piglinBrute';
import { pillagerBase } from './bases/pillager';
import { polarBearBase } from './bases/polarBear';
import { pufferfishBase } from './bases/pufferfish';
import { rabbitBase } from './bases/rabbit';
import { ravagerBase } from './bases/ravager';
import { robotBase } from './bases/robot';
import { salmonBase } from './bases/salmon';
import { sharkBase } from './bases/shark';
import { sheepBase } from './bases/sheep';
import { shulkerBase } from './bases/shulker';
import { silverfishBase } from './bases/silverfish';
import { skeletonBase } from './bases/skeleton';
import { skeletonHorseBase } from './bases/skeletonHorse';
import { slimeBase } from './bases/slime';
import { snakeBase } from './bases/snake';
import { snifferBase } from './bases/sniffer';
import { snowGolemBase } from './bases/snowGolem';
import { spiderBase } from './bases/spider';
import { squidBase } from './bases/squid';
import { strayBase } from './bases/stray';
import { striderBase } from './bases/strider';
import { sulfurCubeBase } from './bases/sulfurCube';
import { tadpoleBase } from './bases/tadpole';
import { traderLlamaBase } from './bases/traderLlama';
import { tRexBase } from './bases/tRex';
import { tropicalFishBase } from './bases/tropicalFish';
import { turtleBase } from './bases/turtle';
import { unicornBase } from './bases/unicorn';
import { vexBase } from './bases/vex';
import { villagerBase } from './bases/villager';
import { vindicatorBase } from './bases/vindicator';
import { wanderingTraderBase } from './bases/wanderingTrader';
import { wardenBase } from './bases/warden';
import { witchBase } from './bases/witch';
import { witherBase } from './bases/wither';
import { witherSkeletonBase } from './bases/witherSkeleton';
import { wolfBase } from './bases/wolf';
import { zoglinBase } from './bases/zoglin';
import { zombieBase } from './bases/zombie';
import { zombieHorseBase } from './bases/zombieHorse';
import { zombieNautilusBase } from './bases/zombieNautilus';
import { zombieVillagerBase } from './bases/zombieVillager';
import { zombifiedPiglinBase } from './bases/zombifiedPiglin';

/** Every base, in the order of the picker. Mods store these ids, so an id never changes. */
export const MOB_BASES = {
    zombie: zombieBase,
    skeleton: skeletonBase,
    spider: spiderBase,
    dragon: dragonBase,
    wolf: wolfBase,
    ironGolem: ironGolemBase,
    villager: villagerBase,
    fox: foxBase,
    bee: beeBase,
    slime: slimeBase,
    pig: pigBase,
    chicken: chickenBase,
    creeper: creeperBase,
    enderman: endermanBase,
    cat: catBase,
    unicorn: unicornBase,
    tRex: tRexBase,
    shark: sharkBase,
    robot: robotBase,
    knight: knightBase,
    ghost: ghostBase,
    necromancer: necromancerBase,
    axolotl: axolotlBase,
    panda: pandaBase,
    lion: lionBase,
    elephant: elephantBase,
    penguin: penguinBase,
    horse: horseBase,
    cow: cowBase,
    sheep: sheepBase,
    rabbit: rabbitBase,
    frog: frogBase,
    turtle: turtleBase,
    crab: crabBase,
    snake: snakeBase,
    enderDragon: enderDragonBase,
    warden: wardenBase,
    wither: witherBase,
    blaze: blazeBase,
    ghast: ghastBase,
    witch: witchBase,
    allay: allayBase,
    armadillo: armadilloBase,
    bat: batBase,
    bogged: boggedBase,
    breeze: breezeBase,
    camel: camelBase,
    camelHusk: camelHuskBase,
    caveSpider: caveSpiderBase,
    cod: codBase,
    copperGolem: copperGolemBase,
    creaking: creakingBase,
    dolphin: dolphinBase,
    donkey: donkeyBase,
    drowned: drownedBase,
    elderGuardian: elderGuardianBase,
    endermite: endermiteBase,
    evoker: evokerBase,
    frostbite: frostbiteBase,
    glowSquid: glowSquidBase,
    goat: goatBase,
    guardian: guardianBase,
    happyGhast: happyGhastBase,
    hoglin: hoglinBase,
    husk: huskBase,
    llama: llamaBase,
    magmaCube: magmaCubeBase,
    mooshroom: mooshroomBase,
    mule: muleBase,
    nautilus: nautilusBase,
    ocelot: ocelotBase,
    parched: parchedBase,
    parrot: parrotBase,
    phantom: phantomBase,
    piglin: piglinBase,
    piglinBrute: piglinBruteBase,
    pillager: pillagerBase,
    polarBear: polarBearBase,
    pufferfish: pufferfishBase,
    ravager: ravagerBase,
    salmon: salmonBase,
    shulker: shulkerBase,
    silverfish: silverfishBase,
    skeletonHorse: skeletonHorseBase,
    sniffer: snifferBase,
    snowGolem: snowGolemBase,
    squid: squidBase,
    stray: strayBase,
    strider: striderBase,
    sulfurCube: sulfurCubeBase,
    tadpole: tadpoleBase,
    traderLlama: traderLlamaBase,
    tropicalFish: tropicalFishBase,
    vex: vexBase,
    vindicator: vindicatorBase,
    wanderingTrader: wanderingTraderBase,
    witherSkeleton: witherSkeletonBase,
    zoglin: zoglinBase,
    zombieHorse: zombieHorseBase,
    zombieNautilus: zombieNautilusBase,
    zombieVillager: zombieVillagerBase,
    zombifiedPiglin: zombifiedPiglinBase,
};

export type MobBaseId = keyof typeof MOB_BASES;

export const MOB_BASE_IDS = Object.keys(MOB_BASES).filter(isMobBaseId);

export function isMobBaseId(id: string | null): id is MobBaseId {
    return id !== null && Object.hasOwn(MOB_BASES, id);
}
