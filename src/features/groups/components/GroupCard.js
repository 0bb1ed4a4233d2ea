export const GroupCard = () => null;
