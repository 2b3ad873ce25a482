import { useState } from 'react';
import { formatDateTime, t } from '../../language';
import { useBlocks, useUnblockMutation } from '../../store';
import { Avatar } from '../common/avatar';
import { Button } from '../common/button';
import { ListRow } from '../common/listRow';
import { PagedList } from '../common/pagedList';
import { Screen } from '../common/screen';
import { Confirm } from '../common/sheet';
import { showToast } from '../common/toast';

/** Someone whose name may not be shown is known by the time of the block. */
function wordsFor({ displayName: name, blockedAt }) {
  if (!blockedAt)
    return {
      unblock: t('blocks.unblockName', { name }),
      question: t('blocks.askName', { name }),
      done: t('blocks.doneName', { name }),
    };
  const when = formatDateTime(blockedAt);
  return {
    since: t('blocks.since', { when }),
    unblock: t('blocks.unblockSince', { when }),
    question: t('blocks.ask'),
    done: t('blocks.done'),
  };
}

function UnblockSheet({ person, onClose }) {
  const [unblock, { isLoading, error }] = useUnblockMutation();

  async function confirm() {
    if ((await unblock(person.id)).error) return;
    showToast(wordsFor(person).done);
    onClose();
  }

  return (
    <Confirm
      visible
      title={wordsFor(person).question}
      text={t('blocks.askText')}
      confirmLabel={t('blocks.yes')}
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
    <Screen title={t('blocks.title')} scroll={false}>
      <PagedList
        query={blocks}
        empty={{ icon: 'ban-outline', title: t('blocks.emptyTitle'), text: t('blocks.emptyText') }}
        renderItem={({ item: person }) => (
          <ListRow
            left={<Avatar size={44} />}
            title={person.displayName}
            text={wordsFor(person).since}
            right={
              <Button
                compact
                kind="secondary"
                label={t('blocks.unblock')}
                spoken={wordsFor(person).unblock}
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
