import { LIMITS } from '@left-leaning-dating/rules';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../language';
import { space } from '../../theme';
import { AppText } from './appText';
import { Button } from './button';
import { Field } from './field';
import { IconButton } from './iconButton';
import { ListRow } from './listRow';
import { Panel } from './panel';
import { readPastedPeople } from './pastedPeople';
import { Confirm } from './sheet';
import { Failure, Loading } from './stateView';
import { showToast } from './toast';
import { useForm } from './useForm';

const refusal = (message) => ({ error: { message, fields: { pasted: message } } });

function RemoveSheet({ entry, onRemove, onClose }) {
  const form = useForm({ initial: {}, onSubmit: () => onRemove(entry.id) });
  return (
    <Confirm
      visible
      title={t('hideFrom.removeTitle', { label: entry.label })}
      text={t('hideFrom.removeText')}
      confirmLabel={t('hideFrom.removeYes')}
      busy={form.busy}
      error={form.problem}
      onConfirm={async () => (await form.submit()) && onClose()}
      onClose={onClose}
    />
  );
}

function Entries({ list, onRemove }) {
  const [chosen, setChosen] = useState(null);
  if (!list.data)
    return list.error ? <Failure error={list.error} onRetry={list.refetch} /> : <Loading />;
  const entries = list.items.map(({ id, label }) => ({
    id,
    label: label || t('hideFrom.unlabelled'),
  }));
  return (
    <Panel>
      <AppText variant="label" tone="muted">
        {entries.length
          ? t('hideFrom.listed', { listed: entries.length, most: LIMITS.hiddenFrom })
          : t('hideFrom.empty')}
      </AppText>
      {entries.map((entry) => (
        <View key={entry.id} style={styles.entry}>
          <ListRow icon="eye-off-outline" title={entry.label} style={styles.label} />
          <IconButton
            icon="close"
            label={t('hideFrom.remove', { label: entry.label })}
            onPress={() => setChosen(entry)}
          />
        </View>
      ))}
      {chosen && <RemoveSheet entry={chosen} onRemove={onRemove} onClose={() => setChosen(null)} />}
    </Panel>
  );
}

/**
 * The member's "hide from" list, which saves by itself. `useHideFrom()` gives its props.
 * `onUnsaved(true)` says that something is typed and not yet added.
 */
export function HideFromList({ list, onAdd, onRemove, onUnsaved }) {
  const [pasted, setPasted] = useState('');
  const form = useForm({
    initial: { pasted },
    onChange: (values) => setPasted(values.pasted),
    async onSubmit() {
      const { people, unread } = readPastedPeople(pasted);
      if (!people.length) return refusal(t('hideFrom.noneFound'));
      if (people.length > LIMITS.hiddenFrom)
        return refusal(t('hideFrom.tooMany', { most: LIMITS.hiddenFrom }));
      const { error } = await onAdd(people);
      if (error) return refusal(error.message);
      showToast(t('hideFrom.added', { count: people.length }));
      // What could not be read stays, and so does whatever was typed meanwhile.
      setPasted((now) =>
        now.startsWith(pasted) ? unread.join('\n') + now.slice(pasted.length) : now,
      );
      return unread.length ? refusal(t('hideFrom.unread', { count: unread.length })) : {};
    },
  });
  const unsaved = pasted.trim() !== '';
  useEffect(() => {
    onUnsaved?.(unsaved);
    return () => onUnsaved?.(false);
  }, [onUnsaved, unsaved]);

  return (
    <View style={styles.whole}>
      <AppText tone="soft">{t('hideFrom.about')}</AppText>
      <Field
        multiline
        label={t('hideFrom.field')}
        hint={t('hideFrom.hint')}
        placeholder={t('hideFrom.example')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...form.field('pasted')}
        value={pasted}
      />
      <Button
        kind="secondary"
        icon="add"
        label={t('hideFrom.add')}
        busy={form.busy}
        onPress={form.submit}
      />
      <Entries list={list} onRemove={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { gap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
