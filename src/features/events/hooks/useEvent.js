export const useEvent = () => ({});
