import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reportDone } from '../../utils/reportDone.js';
import { Button } from './Button.jsx';
import { Dialog } from './Dialog.jsx';
import { Form, FormActions } from './Form.jsx';

/** A form that closes once `onConfirm` has saved it. `input` is the rule for its values. */
export const FormDialog = ({
  title,
  input,
  initial,
  submitLabel,
  doneText,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const form = useForm({
    resolver: yupResolver(input),
    defaultValues: initial,
  });
  const confirm = async values => {
    await onConfirm(values);
    await reportDone(doneText);
    onClose();
  };
  return (
    <Dialog title={title} keepOpen={form.formState.isDirty} onClose={onClose}>
      <Form form={form} onSubmit={confirm}>
        {children}
        <FormActions submitLabel={submitLabel}>
          <Button variant="plain" onClick={onClose}>
            {t('close')}
          </Button>
        </FormActions>
      </Form>
    </Dialog>
  );
};
