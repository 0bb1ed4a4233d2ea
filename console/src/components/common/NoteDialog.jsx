import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reportDone } from '../../utils/reportDone.js';
import { Button } from './Button.jsx';
import { Dialog } from './Dialog.jsx';
import { TextField } from './Fields.jsx';
import { Form, FormActions } from './Form.jsx';

/** Confirms an action that needs a reason. `input` is the rule for `{ note }`. */
export const NoteDialog = ({
  title,
  input,
  submitLabel,
  doneText,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const form = useForm({
    resolver: yupResolver(input),
    defaultValues: { note: '' },
  });
  const confirm = async ({ note }) => {
    await onConfirm(note);
    await reportDone(doneText);
    onClose();
  };
  return (
    <Dialog title={title} keepOpen={form.formState.isDirty} onClose={onClose}>
      {children}
      <Form form={form} onSubmit={confirm}>
        <TextField
          multiline
          name="note"
          label={t('note.label')}
          hint={t('note.hint')}
        />
        <FormActions submitLabel={submitLabel}>
          <Button variant="plain" onClick={onClose}>
            {t('close')}
          </Button>
        </FormActions>
      </Form>
    </Dialog>
  );
};
