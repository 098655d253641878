export const textingRoutes = {};
