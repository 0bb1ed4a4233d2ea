import { createContext } from 'react';

/** Names the theme colour behind a field, which its label needs in order to cut the border. */
export const GroundContext = createContext('page');
