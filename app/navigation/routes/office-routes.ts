export const officeRoutes = {};
