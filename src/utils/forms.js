import { showError } from '../store/useToastStore';

/** An `onError` that puts the server's refusal beside the field it names, or else in a toast. */
export const showErrorIn = form => error => {
  const field = error.field?.split(/[.[]/)[0];
  if (field in form.getValues()) {
    const { code, values } = error;
    form.setError(field, { message: { code, values } }, { shouldFocus: true });
  } else {
    showError(error);
  }
};
