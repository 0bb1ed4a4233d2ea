export const signUpRoutes = [];
