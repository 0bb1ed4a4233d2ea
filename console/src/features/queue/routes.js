import { CasePage } from './pages/CasePage.jsx';
import { QueuePage } from './pages/QueuePage.jsx';
import { ReportPage } from './pages/ReportPage.jsx';
import './queue.css';

export const routes = [
  { path: 'queue', Component: QueuePage },
  { path: 'queue/:userId', Component: CasePage },
  { path: 'queue/reports/:reportId', Component: ReportPage },
];
