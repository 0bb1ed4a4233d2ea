export const StatusChip = () => null;
