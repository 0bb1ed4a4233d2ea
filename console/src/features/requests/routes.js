import { RequestsPage } from './pages/RequestsPage.jsx';

export const routes = [{ path: 'requests', Component: RequestsPage }];
