export const legalRoutes = [];
