import { useTranslation } from 'react-i18next';
import {
  IoBanOutline,
  IoCalendarOutline,
  IoCardOutline,
  IoCloudUploadOutline,
  IoFlagOutline,
  IoHomeOutline,
  IoLogOutOutline,
  IoMailOpenOutline,
  IoMicOutline,
  IoPeopleOutline,
  IoReceiptOutline,
} from 'react-icons/io5';
import { NavLink } from 'react-router';
import { Badge } from '../components/common/Badge.jsx';
import { Brand } from '../components/common/Brand.jsx';
import { IconButton } from '../components/common/Button.jsx';
import { LanguageSwitch } from '../components/common/LanguageSwitch.jsx';
import { useAction } from '../hooks/useAction.js';
import { useOverview } from '../hooks/useOverview.js';
import { signOut } from '../services/auth.js';
import { useSessionStore } from '../store/useSessionStore.js';

const SECTIONS = {
  patrol: [
    { to: '/', name: 'home', Icon: IoHomeOutline },
    { to: '/queue', name: 'queue', Icon: IoFlagOutline, count: 'openCases' },
    { to: '/members', name: 'members', Icon: IoPeopleOutline },
    {
      to: '/payments',
      name: 'payments',
      Icon: IoCardOutline,
      count: 'paymentsNeedingAttention',
    },
  ],
  listings: [
    { to: '/events', name: 'events', Icon: IoCalendarOutline },
    { to: '/import', name: 'import', Icon: IoCloudUploadOutline },
    {
      to: '/requests',
      name: 'requests',
      Icon: IoMailOpenOutline,
      count: 'listingRequests',
    },
    { to: '/artists', name: 'artists', Icon: IoMicOutline },
  ],
  service: [
    { to: '/refused-words', name: 'refusedWords', Icon: IoBanOutline },
    { to: '/audit', name: 'audit', Icon: IoReceiptOutline },
  ],
};

export const Sidebar = () => {
  const { t } = useTranslation();
  const email = useSessionStore(state => state.operator?.email);
  const leaving = useAction(signOut);
  const { data: waiting = {} } = useOverview();
  return (
    <aside className="sidebar">
      <Brand />
      <nav>
        {Object.entries(SECTIONS).map(([section, links]) => (
          <div key={section} className="nav-section">
            <p className="caption">{t(`navSection.${section}`)}</p>
            {links.map(({ to, name, Icon, count }) => (
              <NavLink key={to} to={to}>
                <Icon aria-hidden />
                {t(`nav.${name}`)}
                {waiting[count] > 0 && (
                  <Badge tone="accent">{waiting[count]}</Badge>
                )}
              </NavLink>
            ))}
          </div>
        ))}
      </nav>
      <footer>
        <LanguageSwitch />
        <div className="signed-in">
          <span className="caption" title={email}>
            {email}
          </span>
          <IconButton
            icon={IoLogOutOutline}
            label={t('signOut')}
            onClick={() => leaving.mutate()}
          />
        </div>
      </footer>
    </aside>
  );
};
