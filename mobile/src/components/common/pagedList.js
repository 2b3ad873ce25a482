import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button } from './button';
import { QueryView, StateView } from './stateView';

// An item that moves between two requests can come back on both pages.
function itemsOf(data) {
  const items = (data.pages ?? [data]).flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** A server list, with its loading, error and `empty` states, that loads on as it is scrolled. */
export function PagedList({ query, empty, contentContainerStyle, ...list }) {
  const [pulled, setPulled] = useState(false);
  const refresh = async () => {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  };
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  return (
    <QueryView query={query}>
      {(data) => (
        <FlatList
          data={itemsOf(data)}
          keyExtractor={(item) => item.id}
          refreshing={pulled}
          onRefresh={refresh}
          onEndReached={() => query.isError || loadMore()}
          ListEmptyComponent={<StateView {...empty} />}
          ListFooterComponent={
            query.hasNextPage ? (
              <Button
                kind="ghost"
                label={query.isError ? "Couldn't load more. Try again" : 'Show more'}
                busy={query.isFetchingNextPage}
                onPress={loadMore}
              />
            ) : null
          }
          contentContainerStyle={[styles.content, contentContainerStyle]}
          {...list}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.gutter, paddingTop: space.sm },
});
