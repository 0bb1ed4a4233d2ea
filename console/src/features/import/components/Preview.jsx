import { Refusal } from '@genchi/domain/errors';
import { IMPORT_LIMITS, MAX_IMPORT_BYTES } from '@genchi/domain/eventImport';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner.jsx';
import { Button } from '../../../components/common/Button.jsx';
import { LoadingState } from '../../../components/common/States.jsx';
import { useAction } from '../../../hooks/useAction.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { importEvents } from '../../../services/events.js';
import { showToast } from '../../../store/useToastStore.js';
import { ErrorTable, ListingTable } from './PreviewTables.jsx';

const fetchPreview = async upload => {
  if (upload.file.size > MAX_IMPORT_BYTES) {
    throw new Refusal('import_too_large', { values: IMPORT_LIMITS });
  }
  return importEvents({ ...upload, dryRun: true });
};

/** `turn` tells one chosen file from the next, as two may share a name and size. */
export const Preview = ({ turn, upload, onImported }) => {
  const { t } = useTranslation('import');
  const format = useFormat();
  const preview = useQuery({
    queryKey: ['importPreview', turn, upload.encoding, format.language],
    queryFn: () => fetchPreview(upload),
    staleTime: 'static',
    gcTime: 0,
  });
  const importing = useAction(async () => {
    const added = await importEvents(upload);
    showToast(t('done', { count: added.items.length }));
    onImported();
  });

  if (preview.isError) {
    return <Banner tone="error">{format.error(preview.error)}</Banner>;
  }
  if (preview.isPending) {
    return <LoadingState />;
  }

  const { items, skipped, errors, errorCount, ignoredColumns } = preview.data;
  if (errorCount > 0) {
    return (
      <section className="stack" aria-label={t('preview')}>
        <Banner tone="error">{t('errors', { count: errorCount })}</Banner>
        <ErrorTable errors={errors} />
      </section>
    );
  }
  return (
    <section className="stack" aria-label={t('preview')}>
      <header className="row spread">
        <div>
          <h2>{t('preview')}</h2>
          <p className="muted">
            {t('summary', { added: items.length, skipped: skipped.length })}
          </p>
        </div>
        {items.length > 0 && (
          <Button busy={importing.isPending} onClick={() => importing.mutate()}>
            {t('submit', { count: items.length })}
          </Button>
        )}
      </header>
      {items.length === 0 && <Banner tone="success">{t('nothingNew')}</Banner>}
      {ignoredColumns.length > 0 && (
        <Banner tone="warning">
          {t('ignoredColumns', { names: ignoredColumns })}
        </Banner>
      )}
      <ListingTable items={items} skipped={skipped} />
    </section>
  );
};
