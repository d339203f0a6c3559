import { bipedPlan } from './plans/biped';
import { birdPlan } from './plans/bird';
import { bugPlan } from './plans/bug';
import { fishPlan } from './plans/fish';
import { quadrupedPlan } from './plans/quadruped';
import { serpentPlan } from './plans/serpent';
import { singleBoxPlan } from './plans/singleBox';

/** A creature stores its plan's id as `baseId`, so these ids never change and differ from every mob base's. */
export const BODY_PLANS = {
    singleBox: singleBoxPlan,
    biped: bipedPlan,
    quadruped: quadrupedPlan,
    bird: birdPlan,
    bug: bugPlan,
    fish: fishPlan,
    serpent: serpentPlan,
};

export type BodyPlanId = keyof typeof BODY_PLANS;

export const BODY_PLAN_IDS = Object.keys(BODY_PLANS).filter(isBodyPlanId);

export function isBodyPlanId(id: string): id is BodyPlanId {
    return Object.hasOwn(BODY_PLANS, id);
}
