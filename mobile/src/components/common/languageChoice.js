import { languageName, LANGUAGES } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { deviceLanguage, pickLanguage, t, useReader } from '../../language';
import { useTheme } from '../../theme';
import { BarButton } from './barButton';
import { ErrorText } from './field';
import { Icon } from './icon';
import { ListRow } from './listRow';
import { Sheet } from './sheet';

function LanguageSheet({ onClose }) {
  const { colors } = useTheme();
  const { picked } = useReader();
  const [failed, setFailed] = useState(false);
  const option = (language, words) => (
    <ListRow
      key={language}
      role="radio"
      repeats={false}
      aria-checked={picked === language}
      right={picked === language ? <Icon name="checkmark" color={colors.brand} /> : null}
      onPress={() => pickLanguage(language).then(onClose, () => setFailed(true))}
      {...words}
    />
  );
  return (
    <Sheet visible title={t('language.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('language.title')}>
        {option(null, { title: t('language.followDevice'), text: languageName(deviceLanguage()) })}
        {LANGUAGES.map((language) =>
          option(language, {
            title: languageName(language),
            lang: language,
            accessibilityLanguage: language,
          }),
        )}
      </View>
      <ErrorText>{failed && t('language.failed')}</ErrorText>
    </Sheet>
  );
}

/** A row for Settings or, as `button`, a word for a screen's top bar. */
export function LanguageChoice({ button }) {
  const name = languageName(useReader().language);
  const [open, setOpen] = useState(false);
  const control = {
    icon: 'language-outline',
    spoken: t('language.current', { name }),
    onPress: () => setOpen(true),
  };
  return (
    <>
      {button ? (
        <BarButton label={name} {...control} />
      ) : (
        <ListRow title={t('language.title')} text={name} {...control} />
      )}
      {open && <LanguageSheet onClose={() => setOpen(false)} />}
    </>
  );
}
