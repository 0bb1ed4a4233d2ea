import { Refusal } from '@genchi/domain/errors';
import { FormProvider, useFormState } from 'react-hook-form';
import { useFormat } from '../../hooks/useFormat.js';
import { ignoreComposingEnter } from '../../utils/keyboard.js';
import { Banner } from './Banner.jsx';
import { Button } from './Button.jsx';

/** Takes a react-hook-form `form`. A Refusal from `onSubmit` shows at its field, or else in FormActions. */
export const Form = ({ form, onSubmit, children, ...props }) => {
  const submit = async (values, event) => {
    try {
      await onSubmit(values, event);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const [field] = error.field?.match(/^\w+/) ?? [];
      form.setError(field in event.target.elements ? field : 'root.refusal', {
        message: { code: error.code, values: error.values },
      });
    }
  };
  return (
    <FormProvider {...form}>
      <form
        className="form"
        noValidate
        onKeyDownCapture={ignoreComposingEnter}
        onSubmit={form.handleSubmit(submit)}
        {...props}
      >
        {children}
      </form>
    </FormProvider>
  );
};

/** Ends a form: its refusal, any other buttons, and the submit button. */
export const FormActions = ({ submitLabel, children, ...submitProps }) => {
  const { errors, isSubmitting } = useFormState();
  const format = useFormat();
  const refusal = errors.root?.refusal?.message;
  return (
    <>
      {refusal && <Banner tone="error">{format.error(refusal)}</Banner>}
      <div className="row end">
        {children}
        <Button type="submit" busy={isSubmitting} {...submitProps}>
          {submitLabel}
        </Button>
      </div>
    </>
  );
};
