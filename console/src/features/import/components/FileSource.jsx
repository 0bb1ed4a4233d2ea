import { CSV_ENCODINGS, IMPORT_LIMITS } from '@genchi/domain/eventImport';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline, IoDocumentTextOutline } from 'react-icons/io5';
import { Segments } from '../../../components/common/Segments.jsx';

const ENCODING_OPTIONS = Object.entries(CSV_ENCODINGS).map(
  ([value, label]) => ({ value, label }),
);

export const FileSource = ({ file, encoding, onFile, onEncoding }) => {
  const { t } = useTranslation('import');
  const Icon = file ? IoDocumentTextOutline : IoCloudUploadOutline;

  const take = ({ target }) => {
    onFile(target.files[0]);
    // Otherwise choosing the same file again, once corrected, would go unnoticed.
    target.value = '';
  };

  return (
    <>
      <div className="drop-zone">
        <input
          type="file"
          accept=".xlsx,.csv,.tsv,.txt"
          aria-label={t('file.choose')}
          onChange={take}
        />
        <span className="icon-tile">
          <Icon aria-hidden />
        </span>
        <div>
          <strong>{file?.name ?? t('file.choose')}</strong>
          <p className="caption">
            {t(file ? 'file.replace' : 'file.limits', IMPORT_LIMITS)}
          </p>
        </div>
      </div>
      <div className="row">
        <span>{t('file.encoding')}</span>
        <Segments
          label={t('file.encoding')}
          options={ENCODING_OPTIONS}
          value={encoding}
          onChange={onEncoding}
        />
        <span className="caption">{t('file.encodingHint')}</span>
      </div>
    </>
  );
};
