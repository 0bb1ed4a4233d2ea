import {
  hasContent,
  Header,
  QueryFallback,
  Screen,
} from '../../../components/common';

/** For a screen whose frame depends on its data: a plain frame stands in until there is some. */
export const WhenLoaded = ({ query, title, children }) =>
  hasContent(query) ? (
    children(query.data)
  ) : (
    <Screen scroll header={<Header title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
