export const momentRoutes = {};
