import { LIMITS } from '@left-leaning-dating/rules';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../language';
import { AppText } from './appText';
import { Button } from './button';
import { Chips } from './chips';
import { ErrorText, Field } from './field';
import { Notice } from './notice';
import { useForm } from './useForm';
import { useKeys } from './useKeys';

function Reasons({ reasons, byKey, ...choice }) {
  const label = (reason) => t(`decisionReasons.${reason}.label`);
  const digits = reasons.map((reason, at) => [at + 1, () => choice.onChange(reason)]);
  useKeys(byKey && Object.fromEntries(digits), { inSheet: true });
  return (
    <>
      <Chips
        single
        label={t('decide.reason')}
        options={reasons.map((value, at) => ({
          value,
          label: byKey
            ? t('decide.numbered', { number: at + 1, label: label(value) })
            : label(value),
        }))}
        {...choice}
      />
      <Notice title={t('decide.theyRead')}>{t(`decisionReasons.${choice.value}.text`)}</Notice>
    </>
  );
}

/**
 * What a sheet holds when a moderator confirms a decision. With `reasons`, the presets to choose from,
 * the member is told of it. `byKey` says that a key opened it, so keys can finish it.
 * `children(form)` draws any further choices.
 */
export function DecisionForm({ text, confirmLabel, reasons, byKey, onClose, children, ...rest }) {
  const form = useForm(rest);
  const confirm = useRef(null);
  useEffect(() => void (byKey && confirm.current?.focus()), [byKey]);
  return (
    <>
      <AppText tone="soft">{text}</AppText>
      {children?.(form)}
      {reasons && <Reasons reasons={reasons} byKey={byKey} {...form.choice('reason')} />}
      <Field
        multiline
        label={reasons ? t('decide.noteForMember') : t('decide.noteForLog')}
        hint={reasons && form.values.note ? t('decide.noteHint') : undefined}
        max={LIMITS.note}
        inputStyle={styles.note}
        {...form.field('note')}
      />
      <ErrorText>{form.problem}</ErrorText>
      <Button
        ref={confirm}
        label={confirmLabel}
        kind={reasons ? 'danger' : 'primary'}
        busy={form.busy}
        onPress={form.submit}
      />
      <Button label={t('common.cancel')} kind="ghost" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 56 },
});
