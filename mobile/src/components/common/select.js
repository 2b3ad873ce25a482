import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { t } from '../../language';
import { NAME_SCALE, themedStyles, type, useTheme } from '../../theme';
import { Button } from './button';
import { inputBox, Labelled } from './field';
import { Icon } from './icon';
import { ListRow } from './listRow';
import { Sheet } from './sheet';
import { scaledText } from './textScale';

function Options({ label, placeholder, options, value, onChange, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Picker
      // The Android picker does not pass `aria-label` on.
      accessibilityLabel={label}
      prompt={label}
      dropdownIconColor={colors.soft}
      selectedValue={value ?? ''}
      onValueChange={(chosen) => onChange(chosen)}
      itemStyle={styles.item}
      style={style}
    >
      {[{ value: '', label: placeholder }, ...options].map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

// On iOS the picker is a tall wheel, so it waits in a sheet behind a field.
function Wheel(props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const shown = props.options.find(({ value }) => value === props.value)?.label;
  return (
    <>
      <ListRow
        title={shown ?? props.placeholder}
        spoken={t(shown ? 'controls.chosen' : 'controls.notChosen', {
          label: props.label,
          value: shown,
        })}
        right={<Icon name="chevron-down" size={18} color={colors.soft} />}
        onPress={() => setOpen(true)}
        style={styles.frame}
      />
      <Sheet visible={open} title={props.label} onClose={() => setOpen(false)}>
        <Options {...props} />
        <Button label={t('controls.done')} onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

/** One choice from a long list, with the platform's own picker. Values are strings. */
export function Select({ hint, error, style, ...picker }) {
  const styles = useStyles();
  return (
    <Labelled label={picker.label} hint={hint} error={error} style={style}>
      {Platform.OS === 'ios' ? (
        <Wheel {...picker} />
      ) : (
        <View style={[styles.frame, styles.box, error && styles.invalid]}>
          <Options {...picker} style={styles.picker} />
        </View>
      )}
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { paddingLeft: Platform.OS === 'web' ? 8 : 0, paddingRight: 8 },
  frame: inputBox(colors),
  invalid: { borderColor: colors.danger },
  item: { color: colors.text },
  picker: {
    minHeight: 48,
    width: '100%',
    borderWidth: 0,
    fontSize: type.body.fontSize,
    // A browser's picker has one line, and a font of its own.
    ...scaledText({ fontSize: type.body.fontSize }, { maxFontSizeMultiplier: NAME_SCALE }),
    ...Platform.select({ web: { fontFamily: 'System' } }),
    color: colors.text,
    // A browser paints the open list in it too.
    backgroundColor: Platform.OS === 'web' ? colors.card : colors.clear,
  },
}));
