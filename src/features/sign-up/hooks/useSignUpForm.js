import { signUpInput } from '@genchi/domain/accounts';
import { AVATAR } from '@genchi/domain/limits';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';
import { useWording } from '../../../hooks/useWording';
import {
  finishSignUp,
  keepAccount,
  uploadAvatar,
} from '../../../services/account';
import { showError } from '../../../store/useToastStore';
import { showErrorIn } from '../../../utils/forms';
import { goToStep, useSignUpStore } from '../store/useSignUpStore';

const STEP_FIELDS = [
  ['nickname', 'birthDate', 'agreedToRules'],
  ['favouriteArtists', 'homeArea'],
  [],
  [],
];

export const STEP_COUNT = STEP_FIELDS.length;

const initialValues = () => ({
  nickname: '',
  birthDate: '',
  agreedToRules: false,
  avatarPreset: Math.floor(Math.random() * AVATAR.presets),
  favouriteArtists: [],
  homeArea: '',
  ...useSignUpStore.getState().values,
});

const showStepWith = field => {
  const at = STEP_FIELDS.findIndex(fields =>
    fields.some(name => field?.startsWith(name)),
  );
  if (at >= 0) {
    goToStep(at + 1);
  }
};

// A photo that fails must not undo a finished sign-up: the default avatar stands in for it.
const addPhoto = (account, photo) =>
  uploadAvatar(photo.file).catch(error => {
    showError(error);
    return account;
  });

/** One form across all the steps, saved to the phone as it is filled in. */
export const useSignUpForm = () => {
  const { language } = useWording();
  const step = useSignUpStore(draft => draft.step);
  const [defaultValues] = useState(initialValues);
  const [photo, setPhoto] = useState(null);
  const form = useForm({
    resolver: yupResolver(signUpInput),
    context: { now: useNow() },
    defaultValues,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          useSignUpStore.setState({ values });
          // The form rechecks a corrected field by itself only after it has been submitted.
          if (name && form.getFieldState(name).invalid) {
            form.trigger(name);
          }
        },
      }),
    [form],
  );

  const finish = useAction(
    async profile => {
      const account = await finishSignUp({ ...profile, language });
      await keepAccount(photo ? await addPhoto(account, photo) : account);
    },
    {
      onError: error => {
        showStepWith(error.field);
        showErrorIn(form)(error);
      },
    },
  );

  const next = async () => {
    if (await form.trigger(STEP_FIELDS[step - 1], { shouldFocus: true })) {
      goToStep(step + 1);
    } else if (
      STEP_FIELDS[0].find(name => form.getFieldState(name).invalid) ===
      'agreedToRules'
    ) {
      // A checkbox takes no focus, and on a small phone its error may be out of sight.
      showError({ code: 'rules_not_agreed' });
    }
  };

  const submit = form.handleSubmit(
    profile => finish.run(profile),
    errors => showStepWith(Object.keys(errors)[0]),
  );

  return { form, step, photo, setPhoto, next, submit, finishing: finish.busy };
};
