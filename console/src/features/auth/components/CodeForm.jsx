import { signInInput } from '@genchi/domain/accounts';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button.jsx';
import { TextField } from '../../../components/common/Fields.jsx';
import { Form, FormActions } from '../../../components/common/Form.jsx';
import { signIn } from '../../../services/auth.js';

export const CodeForm = ({ email, onBack }) => {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: yupResolver(signInInput),
    defaultValues: { email, code: '' },
  });
  return (
    <Form form={form} onSubmit={signIn}>
      <TextField
        name="code"
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FormActions submitLabel={t('signIn')}>
        <Button variant="plain" onClick={onBack}>
          {t('startOver')}
        </Button>
      </FormActions>
    </Form>
  );
};
