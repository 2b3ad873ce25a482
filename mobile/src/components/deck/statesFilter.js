import { useState } from 'react';
import { useConfig, useStateName } from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { Chips } from '../common/chips';
import { ErrorText, Field } from '../common/field';
import { ListRow } from '../common/listRow';
import { Sheet } from '../common/sheet';
import { QueryView } from '../common/stateView';

const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();

function StateChoices({ states, value, onChange }) {
  const [search, setSearch] = useState('');
  const wanted = plain(search);
  const options = states
    .filter(({ code, name }) => plain(name).includes(wanted) || plain(code) === wanted)
    .map(({ code, name }) => ({ value: code, label: name }));
  return (
    <>
      <Field label="Find a state" value={search} onChangeText={setSearch} autoCorrect={false} />
      {options.length > 0 ? (
        <Chips label="Show people in" options={options} value={value} onChange={onChange} />
      ) : (
        <AppText tone="soft">No state has that name.</AppText>
      )}
    </>
  );
}

export function StatesFilter({ value, error, onChange }) {
  const config = useConfig();
  const stateName = useStateName();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <ListRow
        title="States"
        text={value.map(stateName).sort().join(', ') || 'Any'}
        onPress={() => setOpen(true)}
      />
      <ErrorText>{error}</ErrorText>
      <Sheet visible={open} title="States" onClose={close}>
        <QueryView query={config}>
          {({ states }) => <StateChoices states={states} value={value} onChange={onChange} />}
        </QueryView>
        <Button label="Done" onPress={close} />
      </Sheet>
    </>
  );
}
