/** A choice among a few `{ value, label }` options, all in view. */
export const Segments = ({ label, options, value, onChange }) => (
  <div className="segments" role="group" aria-label={label}>
    {options.map(option => (
      <button
        key={option.value}
        type="button"
        aria-pressed={option.value === value}
        onClick={() => onChange(option.value)}
      >
        {option.label}
      </button>
    ))}
  </div>
);
