export const groupRoutes = {};
