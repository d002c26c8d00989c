/** The root of the web release's second script, from which the bundler omits what the first contains. */
export const allRoutes = require.context('../../app', true, /\.tsx?$/);
