import { StyleSheet } from 'react-native';
import { usePasses, useUndoPassMutation } from '../../store';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { Avatar } from '../common/avatar';
import { Button } from '../common/button';
import { ListRow } from '../common/listRow';
import { PagedList } from '../common/pagedList';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { toastOutcome } from '../common/toast';

function PassRow({ pass: { id, person } }) {
  const [undo, { isLoading, isSuccess }] = useUndoPassMutation();
  const bringBack = () => toastOutcome(undo(id), `${person.displayName} can appear again.`);
  if (isSuccess) return null;
  return (
    <Panel style={styles.row}>
      <ListRow
        title={person.displayName}
        left={<Avatar uri={person.photoUrl} size={52} />}
        right={
          <Button
            compact
            kind="secondary"
            label="Undo"
            spoken={`Undo pass on ${person.displayName}`}
            busy={isLoading}
            onPress={bringBack}
          />
        }
      />
    </Panel>
  );
}

export default function PassesScreen({ navigation, route }) {
  const { mode } = route.params;
  const passes = usePasses(mode);
  return (
    <Screen title="Undo passes" scroll={false}>
      <PagedList
        query={passes}
        renderItem={({ item }) => <PassRow pass={item} />}
        ListHeaderComponent={
          passes.items.length > 0 ? (
            <AppText variant="label" tone="soft">
              Whoever you bring back comes next in your deck, and counts as a daily card.
            </AppText>
          ) : null
        }
        empty={{
          icon: 'arrow-undo-outline',
          title: 'No passes to undo',
          text: `Anyone you pass in ${mode} is listed here, so you can change your mind at any time.`,
          action: { label: 'Back to the deck', onPress: () => navigation.goBack() },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, paddingHorizontal: space.md },
});
