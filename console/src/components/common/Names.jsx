export const Names = ({ names }) =>
  names.length === 0 ? (
    '—'
  ) : (
    <ul className="names">
      {names.map(name => (
        <li key={name}>{name}</li>
      ))}
    </ul>
  );
