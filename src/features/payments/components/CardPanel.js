export const CardPanel = () => null;
