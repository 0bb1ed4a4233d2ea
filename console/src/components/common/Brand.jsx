import { useTranslation } from 'react-i18next';
import logo from '../../assets/logo.png';

export const Brand = () => {
  const { t } = useTranslation();
  return (
    <div className="brand">
      <img src={logo} alt="" />
      <div>
        <strong>{t('product')}</strong>
        <p className="caption">{t('console')}</p>
      </div>
    </div>
  );
};
