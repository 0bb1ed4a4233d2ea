import { RequestsPage } from './RequestsPage.jsx';

export const routes = [{ path: 'requests', Component: RequestsPage }];
