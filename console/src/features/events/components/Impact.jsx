import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat.js';

const COUNTS = ['groups', 'members', 'heldPayments', 'capturedPayments'];

export const Impact = ({ impact }) => {
  const { t } = useTranslation('events');
  const format = useFormat();
  return (
    <ul className="impact">
      {COUNTS.map(name => (
        <li key={name}>
          <span className="caption">{t(`impact.${name}`)}</span>{' '}
          <strong>{format.number(impact[name])}</strong>
        </li>
      ))}
    </ul>
  );
};
