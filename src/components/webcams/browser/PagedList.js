import LongList from "../../common/lists/LongList";
import QueryStatus from "../../common/messages/QueryStatus";

/** The cameras of a `useWebcamList`, fetching on as its end comes near, with its loading and failed states. */
export default function PagedList({ list, empty, footer, ...props }) {
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = list;
  return (
    <LongList
      data={data?.cameras}
      keyExtractor={({ id }) => id}
      initialNumToRender={4}
      onEndReachedThreshold={2}
      onEndReached={() => hasNextPage && !isFetching && !isFetchNextPageError && fetchNextPage()}
      ListEmptyComponent={data ? empty : <QueryStatus query={list} />}
      ListFooterComponent={
        data && hasNextPage ? <QueryStatus query={{ ...list, refetch: fetchNextPage }} /> : footer || null
      }
      {...props}
    />
  );
}
