import { ArtistsPage } from './ArtistsPage.jsx';

export const routes = [{ path: 'artists', Component: ArtistsPage }];
