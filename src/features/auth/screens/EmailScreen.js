import { emailInput } from '@genchi/domain/accounts';
import { SIGN_IN_CODE } from '@genchi/domain/limits';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormTitle,
  Header,
  Input,
  Screen,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { requestCode } from '../../../services/auth';
import { showErrorIn } from '../../../utils/forms';

export const EmailScreen = ({ navigation }) => {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: yupResolver(emailInput),
    defaultValues: { email: '' },
  });
  const send = useAction(requestCode, {
    onSuccess: (_, email) => navigation.navigate('Code', { email }),
    onError: showErrorIn(form),
  });
  const submit = form.handleSubmit(({ email }) => send.run(email));

  return (
    <Screen
      scroll
      gutter="form"
      header={<Header />}
      footer={
        <Button title={t('email.send')} busy={send.busy} onPress={submit} />
      }
    >
      <FormTitle
        title={t('email.title')}
        lead={t('email.lead', SIGN_IN_CODE)}
      />
      <Input
        control={form.control}
        name="email"
        label={t('email.label')}
        hint={t('email.hint')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </Screen>
  );
};
