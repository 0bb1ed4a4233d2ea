import { Link } from 'react-router';

/** `variant` is primary, secondary, plain or danger. With `to`, it is a link. */
export const Button = ({
  variant = 'primary',
  small,
  icon: Icon,
  busy,
  disabled,
  children,
  ...props
}) => {
  const className = `button ${variant}${small ? ' small' : ''}`;
  const content = (
    <>
      {busy ? <span className="spinner" /> : Icon && <Icon aria-hidden />}
      {children}
    </>
  );
  return props.to ? (
    <Link className={className} {...props}>
      {content}
    </Link>
  ) : (
    <button
      type="button"
      className={className}
      disabled={busy || disabled}
      {...props}
    >
      {content}
    </button>
  );
};

export const IconButton = ({ label, ...props }) => (
  <Button variant="square" aria-label={label} title={label} {...props} />
);
