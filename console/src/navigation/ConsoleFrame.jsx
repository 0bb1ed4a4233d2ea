import { Outlet, ScrollRestoration } from 'react-router';
import { Toast } from '../components/common/Toast.jsx';
import { SignInPage } from '../features/auth/pages/SignInPage.jsx';
import { useSessionStore } from '../store/useSessionStore.js';
import { Sidebar } from './Sidebar.jsx';

/** Sign-in shows at whatever address was opened, so a bookmark survives it. */
export const ConsoleFrame = () => {
  const operator = useSessionStore(state => state.operator);
  if (!operator) {
    return <SignInPage />;
  }
  return (
    <div className="frame">
      <Sidebar />
      <Outlet />
      <Toast />
      <ScrollRestoration />
    </div>
  );
};
