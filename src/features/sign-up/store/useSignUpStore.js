import { createStoredStore } from '../../../store/createStoredStore';

const NO_DRAFT = { email: null, step: 1, values: null };

/** An unfinished sign-up. It outlasts an expired session, for the same address only. */
export const useSignUpStore = createStoredStore(
  { name: 'signUp', version: 1 },
  () => NO_DRAFT,
);

export const goToStep = step => useSignUpStore.setState({ step });

export const discardDraft = () => useSignUpStore.setState(NO_DRAFT);

export const openDraftFor = async email => {
  await useSignUpStore.persist.rehydrate();
  if (useSignUpStore.getState().email !== email) {
    useSignUpStore.setState({ ...NO_DRAFT, email });
  }
};
