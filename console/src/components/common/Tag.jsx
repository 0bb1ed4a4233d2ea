import { useTranslation } from 'react-i18next';
import { IoClose } from 'react-icons/io5';

export const Tag = ({ text, onRemove }) => {
  const { t } = useTranslation();
  return (
    <span className="tag">
      {text}
      <button
        type="button"
        aria-label={t('removeTag', { tag: text })}
        onClick={onRemove}
      >
        <IoClose aria-hidden />
      </button>
    </span>
  );
};
