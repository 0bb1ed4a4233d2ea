import { ArtistsPage } from './pages/ArtistsPage.jsx';

export const routes = [{ path: 'artists', Component: ArtistsPage }];
