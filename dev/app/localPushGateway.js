import notifee, {
  AndroidImportance,
  AuthorizationStatus,
} from '@notifee/react-native';

/** A PushGateway with no vendor behind it: it logs, and shows notifications on this phone. */
export const localPushGateway = {
  requestPermission: async () => {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  registerDevice: async () => {
    console.info('[push] device registered');
  },
  showLocal: async (title, body) => {
    console.info(`[push] ${title}`);
    const channelId = await notifee.createChannel({
      id: 'notices',
      name: 'Genchi',
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      title,
      body,
      android: { channelId, pressAction: { id: 'default' } },
    });
  },
};
