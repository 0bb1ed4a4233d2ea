import { artistInput } from '@genchi/domain/search';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/common/Fields.jsx';
import { FormDialog } from '../../../components/common/FormDialog.jsx';
import { TagsField } from '../../../components/common/TagsField.jsx';
import { saveArtist } from '../../../services/artists.js';

export const AliasesDialog = ({ artist: { id, name, aliases }, onClose }) => {
  const { t } = useTranslation('artists');
  return (
    <FormDialog
      title={id ? name : t('add')}
      input={artistInput}
      initial={{ name, aliases }}
      submitLabel={t('save')}
      doneText={t('saved')}
      onConfirm={values => saveArtist({ id, ...values })}
      onClose={onClose}
    >
      {!id && <TextField name="name" label={t('name')} hint={t('nameHint')} />}
      <TagsField name="aliases" label={t('aliases')} hint={t('aliasesHint')} />
    </FormDialog>
  );
};
