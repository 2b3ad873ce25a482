import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { t } from '../../language';
import { space } from '../../theme';
import { Button } from './button';
import { QueryView, StateView } from './stateView';

/** A server list, with its loading, error and `empty` states, that loads on as it is scrolled. */
export function PagedList({ query, empty, contentContainerStyle, ...list }) {
  const [pulled, setPulled] = useState(false);
  const refresh = async () => {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  };
  return (
    <QueryView query={query}>
      {() => (
        <FlatList
          data={query.items}
          keyExtractor={(item) => item.id}
          refreshing={pulled}
          onRefresh={refresh}
          onEndReached={() => query.error || query.loadMore()}
          ListEmptyComponent={<StateView {...empty} />}
          ListFooterComponent={
            query.hasMore ? (
              <Button
                kind="ghost"
                label={query.error ? t('states.moreFailed') : t('states.showMore')}
                busy={query.isLoadingMore}
                onPress={query.loadMore}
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
