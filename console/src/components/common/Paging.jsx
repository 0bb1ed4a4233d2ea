import { useTranslation } from 'react-i18next';
import { Button } from './Button.jsx';

export const ShowMore = props => {
  const { t } = useTranslation();
  return (
    <div className="row centred">
      <Button variant="secondary" {...props}>
        {t('showMore')}
      </Button>
    </div>
  );
};

/** Ends a `usePagedList` list that has more to show. */
export const NextPage = ({ query, small }) =>
  query.hasNextPage && (
    <ShowMore
      small={small}
      busy={query.isFetchingNextPage}
      onClick={() => query.fetchNextPage()}
    />
  );
