import { AuditPage } from './pages/AuditPage.jsx';

export const routes = [{ path: 'audit', Component: AuditPage }];
