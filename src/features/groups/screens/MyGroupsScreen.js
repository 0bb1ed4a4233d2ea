export const MyGroupsScreen = () => null;
