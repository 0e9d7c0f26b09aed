import AppText from '../../components/AppText';
import PagedList from '../../components/PagedList';
import QueryContent, { getAvailableData } from '../../components/QueryContent';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import withParentQuery from './withParentQuery';

/** A post or question above the list of its replies. A refresh refetches both. */
export default function ThreadList({ parentQuery, replyQuery, renderParent, renderHeading, ...listProps }) {
  const parent = getAvailableData(parentQuery);
  if (!parent) {
    return (
      <ScrollBody query={parentQuery}>
        <QueryContent query={parentQuery} skeleton={<Skeleton cardCount={3} lineCount={3} />} />
      </ScrollBody>
    );
  }

  return (
    <PagedList
      query={withParentQuery(replyQuery, parentQuery)}
      skeleton={<Skeleton cardCount={2} lineCount={1} />}
      header={
        <>
          {renderParent(parent)}
          <AppText variant="label" color="foregroundTertiary" role="heading">
            {renderHeading(parent)}
          </AppText>
        </>
      }
      {...listProps}
    />
  );
}
