import { createBrowserRouter } from 'react-router';
import { ConsoleFrame } from './ConsoleFrame.jsx';
import { CrashPage, NotFoundPage } from './FallbackPages.jsx';

const featureRoutes = import.meta.glob('../features/*/routes.js', {
  eager: true,
  import: 'routes',
});

export const router = createBrowserRouter(
  [
    {
      Component: ConsoleFrame,
      ErrorBoundary: CrashPage,
      children: [
        ...Object.values(featureRoutes).flat(),
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
