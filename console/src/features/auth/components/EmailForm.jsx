import { emailInput } from '@genchi/domain/accounts';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/common/Fields.jsx';
import { Form, FormActions } from '../../../components/common/Form.jsx';
import { requestCode } from '../../../services/auth.js';

export const EmailForm = ({ email, onSent }) => {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: yupResolver(emailInput),
    defaultValues: { email },
  });
  const send = async values => {
    await requestCode(values.email);
    onSent(values.email);
  };
  return (
    <Form form={form} onSubmit={send}>
      <TextField
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        autoFocus
      />
      <FormActions submitLabel={t('sendCode')} />
    </Form>
  );
};
