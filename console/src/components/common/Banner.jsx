import {
  IoAlertCircle,
  IoCheckmarkCircle,
  IoInformationCircle,
  IoWarning,
} from 'react-icons/io5';

const ICONS = {
  neutral: IoInformationCircle,
  success: IoCheckmarkCircle,
  warning: IoWarning,
  error: IoAlertCircle,
};

export const Banner = ({ tone = 'neutral', children }) => {
  const Icon = ICONS[tone];
  return (
    <div
      className={`banner tone-${tone}`}
      role={tone === 'error' ? 'alert' : undefined}
    >
      <Icon aria-hidden />
      <div>{children}</div>
    </div>
  );
};
