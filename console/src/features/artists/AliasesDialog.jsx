import { artistInput } from '@genchi/domain/search';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.jsx';
import { Dialog } from '../../components/common/Dialog.jsx';
import { TextField } from '../../components/common/Fields.jsx';
import { Form, FormActions } from '../../components/common/Form.jsx';
import { TagsField } from '../../components/common/TagsField.jsx';
import { saveArtist } from '../../services/artists.js';
import { reportDone } from '../../utils/reportDone.js';

export const AliasesDialog = ({ artist: { id, name, aliases }, onClose }) => {
  const { t } = useTranslation('artists');
  const form = useForm({
    resolver: yupResolver(artistInput),
    defaultValues: { name, aliases },
  });

  const save = async values => {
    await saveArtist({ id, ...values });
    onClose();
    reportDone(t('saved'));
  };

  return (
    <Dialog title={id ? name : t('add')} onClose={onClose}>
      <Form form={form} onSubmit={save}>
        {!id && (
          <TextField name="name" label={t('name')} hint={t('nameHint')} />
        )}
        <TagsField
          name="aliases"
          label={t('aliases')}
          hint={t('aliasesHint')}
        />
        <FormActions submitLabel={t('save')}>
          <Button variant="plain" onClick={onClose}>
            {t('close')}
          </Button>
        </FormActions>
      </Form>
    </Dialog>
  );
};
