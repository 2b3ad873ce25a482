import {
  CAUSES,
  GENDERS,
  INTENTIONS,
  isUnclearHeight,
  LIFESTYLE,
  LIMITS,
  MODES,
  readHeight,
} from '@left-leaning-dating/rules';
import { useState } from 'react';
import { formatDate, heightInWords, t, usesFeet } from '../../language';
import { useConfig } from '../../store';
import { Button } from '../common/button';
import { Chips } from '../common/chips';
import { Field, Labelled } from '../common/field';
import { ListRow } from '../common/listRow';
import { ModeSwitches } from '../common/modeSwitches';
import { Select } from '../common/select';
import { AnswerFields } from './answerFields';

const options = (ids, wordOf) => ids.map((value) => ({ value, label: wordOf(value) }));

function HeightField({ value, error, onChangeText }) {
  const cm = readHeight(value);
  const range = { min: heightInWords(LIMITS.heightMin), max: heightInWords(LIMITS.heightMax) };
  const isRead = cm >= LIMITS.heightMin && cm <= LIMITS.heightMax;
  const how = t(usesFeet() ? 'profile.height.inFeet' : 'profile.height.inCm');
  return (
    <Field
      label={t('profile.height.label')}
      hint={isRead ? t('profile.height.shownAs', { height: heightInWords(cm) }) : how}
      error={error && !isUnclearHeight(value) ? t('profile.height.range', range) : error}
      // Not a number pad, which has no key for feet and inches.
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
    />
  );
}

function StatesRetry({ config }) {
  if (config.data || !config.error) return null;
  return (
    <Button
      compact
      kind="secondary"
      label={t('profile.state.failed')}
      busy={config.isFetching}
      onPress={config.refetch}
    />
  );
}

export function AboutFields({ form, birthDate }) {
  const config = useConfig();
  const states = (config.data?.states ?? []).map(({ code, name }) => ({
    value: code,
    label: name,
  }));
  return (
    <>
      <Field
        label={t('profile.name.label')}
        hint={t('profile.name.hint')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.field('displayName')}
      />
      <Chips
        single
        label={t('profile.gender')}
        options={options(GENDERS, (id) => t(`profile.genders.${id}`))}
        {...form.choice('gender')}
      />
      <Field label={t('profile.genderLabel')} {...form.field('genderLabel')} />
      <Field
        label={t('profile.pronouns.label')}
        placeholder={t('profile.pronouns.example')}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('pronouns')}
      />
      <HeightField {...form.field('heightCm')} />
      <Select
        label={t('profile.state.label')}
        placeholder={t('profile.state.choose')}
        options={states}
        {...form.choice('state')}
      />
      <StatesRetry config={config} />
      <ListRow
        icon="lock-closed-outline"
        title={t('profile.born.title', { date: formatDate(birthDate) })}
        text={t('profile.born.text')}
      />
    </>
  );
}

export const WishFields = ({ form }) => (
  <>
    <Labelled label={t('profile.hereFor')}>
      <ModeSwitches {...form.choice('modes')} />
    </Labelled>
    {MODES.filter((mode) => form.values.modes[mode]).map((mode) => (
      <Chips
        key={mode}
        label={t(`profile.lookingFor.${mode}`)}
        options={options(INTENTIONS[mode], (id) => t(`profile.intentions.${id}`))}
        {...form.choice('intentions')}
      />
    ))}
  </>
);

function CauseChips({ value, error, onChange }) {
  const [full, setFull] = useState(false);
  const most = LIMITS.causes;
  function choose(causes) {
    setFull(causes.length > most);
    if (causes.length <= most) onChange(causes);
  }
  return (
    <Chips
      label={t('profile.causeChoice.label', { chosen: value.length, most })}
      hint={t('profile.causeChoice.hint')}
      options={options(CAUSES, (id) => t(`profile.causes.${id}`))}
      value={value}
      error={full ? t('profile.causeChoice.full', { most }) : error}
      onChange={choose}
    />
  );
}

export const CardFields = ({ form }) => (
  <>
    <AnswerFields {...form.choice('answers')} />
    <Field
      multiline
      label={t('profile.bio.label')}
      placeholder={t('profile.bio.example')}
      max={LIMITS.bio}
      {...form.field('bio')}
    />
    <CauseChips {...form.choice('causes')} />
    <Chips
      label={t('card.lifestyle')}
      options={options(LIFESTYLE, (id) => t(`profile.lifestyle.${id}`))}
      {...form.choice('lifestyle')}
    />
  </>
);
