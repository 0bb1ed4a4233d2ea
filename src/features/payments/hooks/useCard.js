export const useCard = () => ({});
