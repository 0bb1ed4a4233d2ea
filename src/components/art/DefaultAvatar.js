export const DefaultAvatar = () => null;
