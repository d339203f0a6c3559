import { router, type Href } from 'expo-router';

import type { ExampleId } from '@/core/catalog/examples/exampleIds';
import type { ElementCategory } from '@/core/thumbnail/elementCategory';

import type { GuideId } from './guideIds';

/** Goes back, or to the first tab if a link opened the current screen directly. */
export function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

/** `field` names the form field to scroll to and highlight. */
export function getModRoute(modId: string, field?: string): Href {
    return { pathname: '/mod/[modId]', params: { modId, field } };
}

export function getElementRoute(modId: string, elementId: string, field?: string): Href {
    return { pathname: '/mod/[modId]/element/[elementId]', params: { modId, elementId, field } };
}

/** The Creature Builder. */
export function getBodyRoute(modId: string, elementId: string): Href {
    return { pathname: '/mod/[modId]/element/[elementId]/body', params: { modId, elementId } };
}

/** Paints the texture in `field` of an element, or the pack icon if `elementId` is undefined. */
export function getPaintRoute(modId: string, elementId?: string, field?: string): Href {
    return { pathname: '/mod/[modId]/paint', params: { modId, elementId, field } };
}

export function getRecipeRoute(modId: string, elementId: string): Href {
    return { pathname: '/mod/[modId]/element/[elementId]/recipe', params: { modId, elementId } };
}

export function getCheckRoute(modId: string): Href {
    return { pathname: '/mod/[modId]/check', params: { modId } };
}

export function getExampleRoute(exampleId: ExampleId): Href {
    return { pathname: '/example/[exampleId]', params: { exampleId } };
}

export function getGuideRoute(guideId: GuideId): Href {
    return { pathname: '/guide/[guideId]', params: { guideId } };
}

/** Without `modId`, the element goes into a new mod. */
export function getNewElementRoute(category: ElementCategory, modId?: string): Href {
    return { pathname: `/new/${category}`, params: { modId } };
}
