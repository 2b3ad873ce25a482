import { useState } from 'react';
import { useBlocks, useUnblockMutation } from '../../store';
import { Avatar } from '../common/avatar';
import { Button } from '../common/button';
import { ListRow } from '../common/listRow';
import { PagedList } from '../common/pagedList';
import { Screen } from '../common/screen';
import { Confirm } from '../common/sheet';
import { showToast } from '../common/toast';

const EMPTY = {
  icon: 'ban-outline',
  title: 'No one is blocked',
  text: 'You can block someone from their card, a conversation or a room. They are never told.',
};

function UnblockSheet({ person, onClose }) {
  const [unblock, { isLoading, error }] = useUnblockMutation();

  async function confirm() {
    if ((await unblock(person.id)).error) return;
    showToast(`${person.displayName} is unblocked.`);
    onClose();
  }

  return (
    <Confirm
      visible
      title={`Unblock ${person.displayName}?`}
      text="You may see each other in decks and rooms again. A closed conversation stays closed."
      confirmLabel="Yes, unblock"
      busy={isLoading}
      error={error?.message}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}

export default function BlocksScreen() {
  const blocks = useBlocks();
  const [chosen, setChosen] = useState(null);
  return (
    <Screen title="Blocked members" scroll={false}>
      <PagedList
        query={blocks}
        empty={EMPTY}
        renderItem={({ item: person }) => (
          <ListRow
            left={<Avatar size={44} />}
            title={person.displayName}
            right={
              <Button
                compact
                kind="secondary"
                label="Unblock"
                spoken={`Unblock ${person.displayName}`}
                onPress={() => setChosen(person)}
              />
            }
          />
        )}
      />
      {chosen && <UnblockSheet person={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
