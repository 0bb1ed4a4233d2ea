export const openReport = () => {};
