export const Card = ({ title, actions, children }) => (
  <section className="card stack" aria-label={title}>
    {title && (
      <header className="row spread">
        <h2>{title}</h2>
        {actions}
      </header>
    )}
    {children}
  </section>
);
