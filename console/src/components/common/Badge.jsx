/** `tone` is neutral, accent, success, warning or error. */
export const Badge = ({ tone = 'neutral', children }) => (
  <span className={`badge tone-${tone}`}>{children}</span>
);
