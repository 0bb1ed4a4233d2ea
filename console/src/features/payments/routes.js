import { PaymentsPage } from './pages/PaymentsPage.jsx';

export const routes = [{ path: 'payments', Component: PaymentsPage }];
