export const NoticesButton = () => null;
