import { useTranslation } from 'react-i18next';
import { useLanguageStore } from '../../store/useLanguageStore.js';
import { Segments } from './Segments.jsx';

const OWN_NAMES = [
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'English' },
];

export const LanguageSwitch = () => {
  const { t, i18n } = useTranslation();
  return (
    <Segments
      label={t('language')}
      options={OWN_NAMES}
      value={i18n.language}
      onChange={language => useLanguageStore.setState({ language })}
    />
  );
};
