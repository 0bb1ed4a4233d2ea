import { ImportPage } from './pages/ImportPage.jsx';
import './import.css';

export const routes = [{ path: 'import', Component: ImportPage }];
