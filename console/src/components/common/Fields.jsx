import { useId } from 'react';
import { useController } from 'react-hook-form';
import { useFormat } from '../../hooks/useFormat.js';

/** The label, hint and error around a control. `children` is called with the control's props. */
export const Field = ({ name, label, hint, children }) => {
  const id = useId();
  const format = useFormat();
  const { field, fieldState } = useController({ name });
  // A list's errors sit at the positions of its faulty items.
  const error = [fieldState.error].flat().find(Boolean);
  const note = error ? format.error(error.message) : hint;
  return (
    <div className={error ? 'field invalid' : 'field'}>
      <label htmlFor={id}>{label}</label>
      {children({
        ...field,
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': note ? `${id}-note` : undefined,
      })}
      {note && (
        <p id={`${id}-note`} role={error && 'alert'}>
          {note}
        </p>
      )}
    </div>
  );
};

export const TextField = ({ name, label, hint, multiline, ...props }) => {
  const Control = multiline ? 'textarea' : 'input';
  return (
    <Field name={name} label={label} hint={hint}>
      {control => (
        <Control
          className="control"
          autoComplete="off"
          {...control}
          {...props}
        />
      )}
    </Field>
  );
};

/** Its children are `<option>` elements. */
export const SelectField = ({ children, ...field }) => (
  <Field {...field}>
    {control => (
      <select className="control" {...control}>
        {children}
      </select>
    )}
  </Field>
);
