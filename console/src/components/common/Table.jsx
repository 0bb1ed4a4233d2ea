import { useFormat } from '../../hooks/useFormat.js';
import { Banner } from './Banner.jsx';
import { NextPage } from './Paging.jsx';
import { Loaded } from './States.jsx';

/**
 * A column is `{ header, cell: row => content, fit }`; a `fit` one is as narrow as its content.
 * With `linked`, a click anywhere on a row follows the link in its first cell.
 */
export const Table = ({ columns, rows, rowKey = row => row.id, linked }) => (
  <div className="table-scroll">
    <table className={linked ? 'linked' : undefined}>
      <thead>
        <tr>
          {columns.map(({ header }) => (
            <th key={header} scope="col">
              {header}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map(row => (
          <tr key={rowKey(row)}>
            {columns.map(({ header, cell, fit }) => (
              <td key={header} className={fit ? 'fit' : undefined}>
                {cell(row)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  </div>
);

/** A table over a `usePagedList` query, with its loading, error and `empty` states. */
export const PagedTable = ({ query, empty, ...table }) => {
  const format = useFormat();
  return (
    <Loaded query={query}>
      {rows => (
        <div className="stack" aria-busy={query.isPlaceholderData}>
          {rows.length === 0 ? empty : <Table rows={rows} {...table} />}
          {query.isError && (
            <Banner tone="error">{format.error(query.error)}</Banner>
          )}
          <NextPage query={query} />
        </div>
      )}
    </Loaded>
  );
};
