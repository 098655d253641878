export const kioskRoutes = {};
