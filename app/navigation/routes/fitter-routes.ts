export const fitterRoutes = {};
