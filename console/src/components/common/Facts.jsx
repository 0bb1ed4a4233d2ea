/** Labelled values, from `[label, value]` pairs. */
export const Facts = ({ facts }) => (
  <dl className="facts">
    {facts.map(([label, value]) => (
      <div key={label}>
        <dt>{label}</dt>
        <dd>{value === '' ? '—' : (value ?? '—')}</dd>
      </div>
    ))}
  </dl>
);
