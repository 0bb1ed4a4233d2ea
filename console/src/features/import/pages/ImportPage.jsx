import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDownloadOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { Button } from '../../../components/common/Button.jsx';
import { Card } from '../../../components/common/Card.jsx';
import { Page } from '../../../components/common/Page.jsx';
import { Segments } from '../../../components/common/Segments.jsx';
import { UnsavedGuard } from '../../../components/common/UnsavedGuard.jsx';
import { useAction } from '../../../hooks/useAction.js';
import { fetchImportTemplate } from '../../../services/events.js';
import { FileSource } from '../components/FileSource.jsx';
import { PasteSource } from '../components/PasteSource.jsx';
import { Preview } from '../components/Preview.jsx';

const SOURCES = ['file', 'paste'];

const downloadTemplate = async () => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fetchImportTemplate());
  link.download = 'genchi-events.xlsx';
  link.click();
  URL.revokeObjectURL(link.href);
};

export const ImportPage = () => {
  const { t } = useTranslation('import');
  const navigate = useNavigate();
  const template = useAction(downloadTemplate);
  const [source, setSource] = useState('file');
  const [csvEncoding, setCsvEncoding] = useState('utf-8');
  const [pasted, setPasted] = useState('');
  const [{ file, turn }, setChoice] = useState({ file: null, turn: 0 });

  const choose = chosen => setChoice({ file: chosen, turn: turn + 1 });
  const andForgetFile = change => value => {
    change(value);
    choose(null);
  };

  return (
    <Page
      title={t('nav.import')}
      lead={t('lead')}
      actions={
        <Button
          variant="secondary"
          icon={IoDownloadOutline}
          busy={template.isPending}
          onClick={() => template.mutate()}
        >
          {t('template')}
        </Button>
      }
    >
      <Card>
        <div className="row">
          <Segments
            label={t('source.label')}
            options={SOURCES.map(value => ({
              value,
              label: t(`source.${value}`),
            }))}
            value={source}
            onChange={andForgetFile(setSource)}
          />
        </div>
        {source === 'file' ? (
          <FileSource
            file={file}
            encoding={csvEncoding}
            onFile={choose}
            onEncoding={setCsvEncoding}
          />
        ) : (
          <PasteSource
            text={pasted}
            onChange={andForgetFile(setPasted)}
            onPreview={() => choose(new File([pasted], 'pasted.tsv'))}
          />
        )}
      </Card>
      {file && (
        <Preview
          turn={turn}
          upload={{ file, encoding: source === 'file' ? csvEncoding : 'utf-8' }}
          onImported={() => navigate('/events', { replace: true })}
        />
      )}
      <UnsavedGuard when={pasted !== ''} />
    </Page>
  );
};
