import { router, useNavigation, type Href } from 'expo-router';

/** The tabs and the current screen, which is the whole stack after a link or a reload. */
const DIRECT_LINK_ROUTE_COUNT = 2;

/** Returns a function that goes back, or to `parentRoute` if only the tabs are below the current screen. */
export function useNavigateUp(parentRoute: Href): () => void {
    const navigation = useNavigation();

    return () => {
        const routeCount = navigation.getState()?.routes.length ?? 0;
        if (routeCount > DIRECT_LINK_ROUTE_COUNT) router.back();
        else router.replace(parentRoute);
    };
}
