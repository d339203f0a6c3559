/** The route modules. `require.context` exists only in a Metro bundle. */
export const routeContext = require.context('./app', true, /\.tsx$/);
