import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components/common';

const LOOKS = {
  open: { tone: 'accent', icon: 'megaphone' },
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  full: { tone: 'violet', icon: 'people' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  completed: { tone: 'neutral', icon: 'flag' },
};

export const StatusChip = ({ status }) => {
  const { t } = useTranslation('groups');
  return <Tag label={t(`status.${status}`)} {...LOOKS[status]} />;
};
