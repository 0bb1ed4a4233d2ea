import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button.jsx';

export const PasteSource = ({ text, onChange, onPreview }) => {
  const { t } = useTranslation('import');
  return (
    <>
      <textarea
        className="control pasted-cells"
        aria-label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        rows={6}
        spellCheck={false}
        autoFocus
        value={text}
        onChange={event => onChange(event.target.value)}
      />
      <div className="row end">
        <Button variant="secondary" disabled={!text.trim()} onClick={onPreview}>
          {t('preview')}
        </Button>
      </div>
    </>
  );
};
