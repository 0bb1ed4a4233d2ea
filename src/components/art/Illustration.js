export const Illustration = () => null;
