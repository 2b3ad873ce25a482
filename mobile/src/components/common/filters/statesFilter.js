import { useState } from 'react';
import { formatList, t } from '../../../language';
import { AppText } from '../appText';
import { Button } from '../button';
import { Chips } from '../chips';
import { ErrorText, Field } from '../field';
import { ListRow } from '../listRow';
import { Sheet } from '../sheet';
import { QueryView } from '../stateView';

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
      <Field
        label={t('filters.states.find')}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
      />
      {options.length > 0 ? (
        <Chips
          label={t('filters.states.showIn')}
          options={options}
          value={value}
          onChange={onChange}
        />
      ) : (
        <AppText tone="soft">{t('filters.states.noSuch')}</AppText>
      )}
    </>
  );
}

/** `states` are those of the config. Until there are any, the sheet shows how its `query` stands. */
export function StatesFilter({ filters, errors, states, query, onChange }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const value = filters.states;
  const names = value.map((code) => states?.find((state) => state.code === code)?.name ?? code);
  return (
    <>
      <ListRow
        title={t('filters.names.states')}
        text={formatList(names.sort((a, b) => a.localeCompare(b))) || t('filters.any')}
        onPress={() => setOpen(true)}
      />
      <ErrorText>{errors?.states}</ErrorText>
      <Sheet visible={open} title={t('filters.names.states')} onClose={close}>
        <QueryView query={{ ...query, data: states }}>
          {() => (
            <StateChoices
              states={states}
              value={value}
              onChange={(codes) => onChange({ states: codes })}
            />
          )}
        </QueryView>
        <Button label={t('filters.states.done')} onPress={close} />
      </Sheet>
    </>
  );
}
