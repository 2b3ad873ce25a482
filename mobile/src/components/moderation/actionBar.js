import { StyleSheet } from 'react-native';
import { t } from '../../language';
import { Button } from '../common/button';
import { ButtonRow } from '../common/buttonRow';
import { useShortcuts } from './keyboard';

/** A button, and a key, for each choice of ./caseActions. */
export function ActionBar({ actions, disabled, onChoose }) {
  const keys = actions.map((it) => [it.key, () => onChoose({ ...it, byKey: true })]);
  useShortcuts(!disabled && Object.fromEntries(keys));
  return (
    <ButtonRow>
      {actions.map((it) => (
        <Button
          key={it.action}
          compact
          kind={it.look}
          label={t(`decide.${it.words}.label`)}
          disabled={disabled}
          onPress={() => onChoose(it)}
          style={styles.action}
        />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
