export const groupRoutes = [];
