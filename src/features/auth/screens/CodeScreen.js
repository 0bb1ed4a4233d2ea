import { SIGN_IN_CODE } from '@genchi/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FieldError,
  FormTitle,
  Header,
  Screen,
  Text,
} from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { signIn } from '../../../services/auth';
import { openDraftFor } from '../../sign-up/store/useSignUpStore';
import { CodeBoxes } from '../components/CodeBoxes';
import { ResendButton } from '../components/ResendButton';

const isComplete = code => code.length === SIGN_IN_CODE.digits;

export const CodeScreen = ({ route }) => {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [refusal, setRefusal] = useState(null);

  const verify = useAction(
    typed => signIn({ email, code: typed }, () => openDraftFor(email)),
    {
      onError: error => {
        setRefusal(error);
        // After any other failure the same code can be sent again.
        if (error.code === 'invalid_code') {
          setCode('');
        }
      },
    },
  );

  const enter = typed => {
    setCode(typed);
    setRefusal(null);
    if (isComplete(typed)) {
      verify.run(typed);
    }
  };

  return (
    <Screen
      scroll
      gutter="form"
      header={<Header />}
      footer={
        <Button
          title={t('code.submit')}
          busy={verify.busy}
          disabled={!isComplete(code)}
          onPress={() => enter(code)}
        />
      }
    >
      <FormTitle
        title={t('code.title')}
        lead={t('code.lead', { ...SIGN_IN_CODE, email })}
      />
      <CodeBoxes
        label={t('code.label')}
        code={code}
        invalid={Boolean(refusal)}
        onChange={enter}
      />
      <FieldError error={{ message: refusal }} center />
      <ResendButton email={email} onSent={() => enter('')} />
      <Text variant="caption" color="secondary" center>
        {t('code.spam')}
      </Text>
    </Screen>
  );
};
