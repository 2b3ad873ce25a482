import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../language';
import { THEMES, useTheme } from '../../theme';
import { ErrorText } from '../common/field';
import { Icon } from '../common/icon';
import { ListRow } from '../common/listRow';
import { Sheet } from '../common/sheet';
import { themeChoice } from './chosenTheme';

const nameOf = (choice) => t(`theme.choices.${choice ?? 'system'}`);

export function ThemeRow() {
  const { colors } = useTheme();
  const chosen = themeChoice.useValue();
  const [open, setOpen] = useState(false);
  const [failed, setFailed] = useState(false);

  function close() {
    setOpen(false);
    setFailed(false);
  }

  return (
    <>
      <ListRow
        icon="contrast-outline"
        title={t('theme.title')}
        text={nameOf(chosen)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('theme.title')} onClose={close}>
        <View role="radiogroup" aria-label={t('theme.title')}>
          {[null, ...Object.keys(THEMES)].map((choice) => (
            <ListRow
              key={choice}
              role="radio"
              repeats={false}
              aria-checked={choice === chosen}
              title={nameOf(choice)}
              right={choice === chosen ? <Icon name="checkmark" color={colors.brand} /> : null}
              onPress={() => themeChoice.set(choice).then(close, () => setFailed(true))}
            />
          ))}
        </View>
        <ErrorText>{failed && t('discreet.notSaved')}</ErrorText>
      </Sheet>
    </>
  );
}
