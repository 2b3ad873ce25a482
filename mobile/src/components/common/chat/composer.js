import { LIMITS, textLength } from '@left-leaning-dating/rules';
import { useRef, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { t } from '../../../language';
import { space, themedStyles, TOUCH, type, useTheme } from '../../../theme';
import { AppText } from '../appText';
import { ErrorText } from '../field';
import { IconButton } from '../iconButton';
import { scaledText } from '../textScale';

const COUNT_FROM = LIMITS.message - 100;

/** `onSend` resolves to `{error}` where the text could not be queued. */
export function Composer({ value, onChange, onSend }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [problem, setProblem] = useState(null);
  const sending = useRef(false);
  const length = textLength(value);
  // No maxLength: it would silently cut a pasted text, and it counts an emoji as two.
  const tooLong = length > LIMITS.message;
  const ready = length > 0 && !tooLong;

  async function send() {
    if (!ready || sending.current) return;
    sending.current = true;
    const { error } = await onSend();
    sending.current = false;
    setProblem(error?.message);
  }

  // With a real keyboard Enter sends, unless it is ending a word in an input method.
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === 229) return;
    event.preventDefault();
    send();
  }

  return (
    <View style={styles.composer}>
      <ErrorText>
        {tooLong ? t('chats.composer.tooLong', { most: LIMITS.message }) : problem}
      </ErrorText>
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('chats.composer.label')}
          placeholder={t('chats.composer.label')}
          placeholderTextColor={colors.muted}
          value={value}
          onChangeText={onChange}
          {...(Platform.OS === 'web' && { rows: 1, onKeyPress: sendOnEnter })}
          style={[styles.input, scaledText(type.body), tooLong && styles.tooLong]}
        />
        <View style={styles.side}>
          {length >= COUNT_FROM && (
            <AppText
              variant="caption"
              tone={tooLong ? 'danger' : 'muted'}
              maxFontSizeMultiplier={1.2}
            >
              {`${length}/${LIMITS.message}`}
            </AppText>
          )}
          <IconButton
            icon="arrow-up"
            label={t('chats.composer.send')}
            color={colors.onBrand}
            disabled={!ready}
            onPress={send}
            style={styles.send}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  composer: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    ...type.body,
    flex: 1,
    minHeight: TOUCH,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: TOUCH / 2,
    color: colors.text,
    backgroundColor: colors.card,
    // A phone's multiline input grows by itself.
    ...Platform.select({ web: { fieldSizing: 'content', outlineColor: colors.brand } }),
  },
  tooLong: { borderColor: colors.danger },
  side: { alignItems: 'center', gap: space.xs },
  send: { backgroundColor: colors.brand },
}));
