import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Brand } from '../../../components/common/Brand.jsx';
import { LanguageSwitch } from '../../../components/common/LanguageSwitch.jsx';
import { CodeForm } from '../components/CodeForm.jsx';
import { EmailForm } from '../components/EmailForm.jsx';
import '../auth.css';

export const SignInPage = () => {
  const { t } = useTranslation('auth');
  const [{ email, codeSent }, setStep] = useState({ email: '' });
  return (
    <main className="sign-in">
      <title>{`${t('product')} ${t('console')}`}</title>
      <div className="card stack">
        <Brand />
        <h1>{t(codeSent ? 'codeTitle' : 'title')}</h1>
        <p className="muted">{t(codeSent ? 'codeLead' : 'lead', { email })}</p>
        {codeSent ? (
          <CodeForm email={email} onBack={() => setStep({ email })} />
        ) : (
          <EmailForm
            email={email}
            onSent={sentTo => setStep({ email: sentTo, codeSent: true })}
          />
        )}
      </div>
      <LanguageSwitch />
    </main>
  );
};
