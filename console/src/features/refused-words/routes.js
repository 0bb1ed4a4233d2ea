import { RefusedWordsPage } from './pages/RefusedWordsPage.jsx';

export const routes = [{ path: 'refused-words', Component: RefusedWordsPage }];
