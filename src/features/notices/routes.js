import { NoticesScreen } from './screens/NoticesScreen';

export const noticeRoutes = [{ name: 'Notices', component: NoticesScreen }];
