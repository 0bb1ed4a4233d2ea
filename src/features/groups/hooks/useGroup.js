export const useGroup = () => ({});
