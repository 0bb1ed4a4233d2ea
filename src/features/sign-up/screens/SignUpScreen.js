import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../components/common';
import { useRestored } from '../../../store/createStoredStore';
import { BasicsStep } from '../components/BasicsStep';
import { CardStep, CardStepButton } from '../components/CardStep';
import { ReviewStep } from '../components/ReviewStep';
import { StepHeader } from '../components/StepHeader';
import { TastesStep } from '../components/TastesStep';
import { useSignUpForm } from '../hooks/useSignUpForm';
import { useSignUpStore } from '../store/useSignUpStore';

const Steps = () => {
  const { t } = useTranslation('signUp');
  const { form, step, photo, setPhoto, next, submit, finishing } =
    useSignUpForm();
  const { control } = form;
  const nextButton = <Button title={t('common:next')} onPress={next} />;

  const { body, button } = [
    { body: <BasicsStep control={control} />, button: nextButton },
    {
      body: <TastesStep control={control} photo={photo} onPhoto={setPhoto} />,
      button: nextButton,
    },
    { body: <CardStep />, button: <CardStepButton onPress={next} /> },
    {
      body: <ReviewStep control={control} photo={photo} />,
      button: (
        <Button title={t('review.finish')} busy={finishing} onPress={submit} />
      ),
    },
  ][step - 1];

  return (
    <Screen
      scroll
      scrollKey={step}
      gutter="form"
      header={<StepHeader step={step} />}
      footer={button}
    >
      {body}
    </Screen>
  );
};

export const SignUpScreen = () =>
  useRestored(useSignUpStore) ? <Steps /> : null;
