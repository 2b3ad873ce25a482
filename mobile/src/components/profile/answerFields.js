import { LIMITS, PROMPTS, textLength } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../language';
import { Button } from '../common/button';
import { ButtonRow } from '../common/buttonRow';
import { Field, Labelled } from '../common/field';
import { ListRow } from '../common/listRow';
import { Sheet } from '../common/sheet';

const isFaulty = ({ text }) => !text.trim() || textLength(text) > LIMITS.answer;

/** `value` is the profile's answers. The list's one error shows beside the first answer that is at fault. */
export function AnswerFields({ value: answers, error, onChange }) {
  const [choosing, setChoosing] = useState(false);
  const unanswered = PROMPTS.filter((id) => !answers.some(({ prompt }) => prompt === id));
  const faulty = answers.find(isFaulty);

  function choose(prompt) {
    setChoosing(false);
    onChange([...answers, { prompt, text: '' }]);
  }

  return (
    <>
      {answers.map((answer) => {
        const label = t(`profile.prompts.${answer.prompt}`);
        const others = (replacement) => answers.flatMap((it) => (it === answer ? replacement : it));
        return (
          <View key={answer.prompt}>
            <Field
              multiline
              label={label}
              max={LIMITS.answer}
              value={answer.text}
              error={answer === faulty ? error : undefined}
              onChangeText={(text) => onChange(others({ ...answer, text }))}
            />
            <ButtonRow>
              <Button
                compact
                kind="ghost"
                icon="close"
                label={t('profile.answers.remove')}
                spoken={t('profile.answers.removeThis', { prompt: label })}
                onPress={() => onChange(others([]))}
              />
            </ButtonRow>
          </View>
        );
      })}
      {answers.length < LIMITS.answers && (
        <Labelled
          label={t(answers.length ? 'profile.answers.another' : 'profile.answers.label')}
          hint={t('profile.answers.hint', { most: LIMITS.answers })}
          error={faulty ? undefined : error}
        >
          <Button
            kind="secondary"
            icon="add"
            label={t('profile.answers.choose')}
            onPress={() => setChoosing(true)}
          />
        </Labelled>
      )}
      <Sheet
        visible={choosing}
        title={t('profile.answers.choose')}
        onClose={() => setChoosing(false)}
      >
        {unanswered.map((id) => (
          <ListRow key={id} title={t(`profile.prompts.${id}`)} onPress={() => choose(id)} />
        ))}
      </Sheet>
    </>
  );
}
