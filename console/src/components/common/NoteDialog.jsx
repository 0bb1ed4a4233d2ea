import { useTranslation } from 'react-i18next';
import { TextField } from './Fields.jsx';
import { FormDialog } from './FormDialog.jsx';

/** A FormDialog for an action that needs a reason. Its children say what the action does. */
export const NoteDialog = ({ onConfirm, children, ...dialog }) => {
  const { t } = useTranslation();
  return (
    <FormDialog
      initial={{ note: '' }}
      onConfirm={({ note }) => onConfirm(note)}
      {...dialog}
    >
      <div className="stack">{children}</div>
      <TextField
        multiline
        name="note"
        label={t('note.label')}
        hint={t('note.hint')}
      />
    </FormDialog>
  );
};
