import {
  GENDER_LABELS,
  INTENTION_LABELS,
  INTENTIONS,
  LIFESTYLE_LABELS,
  LIMITS,
  MODE_LABELS,
  MODES,
  readHeight,
} from '@left-leaning-dating/rules';
import { useConfig } from '../../store';
import { Button } from '../common/button';
import { Chips, optionsOf } from '../common/chips';
import { dateInWords } from '../common/dateWords';
import { Field, Labelled } from '../common/field';
import { ListRow } from '../common/listRow';
import { ModeSwitches } from '../common/modeSwitches';
import { Select } from '../common/select';

export const BLANK_PROFILE = {
  displayName: '',
  gender: null,
  genderLabel: '',
  heightCm: '',
  state: '',
  modes: { dating: true, friendship: false },
  intentions: [],
  lifestyle: [],
  bio: '',
};

export const ABOUT_FIELDS = ['displayName', 'gender', 'genderLabel', 'heightCm', 'state'];
export const WISH_FIELDS = ['modes', 'intentions', 'lifestyle', 'bio'];

const FIELD_NAMES = { displayName: 'name', genderLabel: 'gender', heightCm: 'height' };

/** One line for beside the button, since the field with the error may be scrolled out of sight. */
export function formTrouble({ problem, errors }) {
  const names = Object.keys(BLANK_PROFILE)
    .filter((name) => errors[name])
    .map((name) => FIELD_NAMES[name] ?? name);
  const listed = [...new Set(names)].join(', ').replace(/, (?=\w+$)/, ' and ');
  return problem ?? (listed ? `Please check your ${listed}.` : null);
}

function heightHint(typed) {
  const cm = readHeight(typed);
  const converted = cm >= LIMITS.heightMin && cm <= LIMITS.heightMax && String(cm) !== typed.trim();
  return converted ? `That is ${cm} cm.` : `In cm, or in feet and inches like 5'8".`;
}

function StateSelect({ form }) {
  const config = useConfig();
  const options = (config.data?.states ?? []).map(({ code, name }) => ({
    value: code,
    label: name,
  }));
  return (
    <>
      <Select
        label="State"
        placeholder="Choose a state"
        options={options}
        {...form.choice('state')}
      />
      {!config.data && config.error && (
        <Button
          compact
          kind="secondary"
          label="The states didn't load. Try again"
          busy={config.isFetching}
          onPress={config.refetch}
        />
      )}
    </>
  );
}

export function AboutFields({ form, birthDate }) {
  const height = form.field('heightCm');
  return (
    <>
      <Field
        label="Name"
        hint="A first name or a nickname is enough."
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.field('displayName')}
      />
      <Chips single label="Gender" options={optionsOf(GENDER_LABELS)} {...form.choice('gender')} />
      <Field label="Gender in your own words (optional)" {...form.field('genderLabel')} />
      {/* Not a number pad, which has no key for feet and inches. */}
      <Field
        label="Height"
        hint={heightHint(height.value)}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        {...height}
      />
      <StateSelect form={form} />
      <ListRow
        icon="lock-closed-outline"
        title={`Born ${dateInWords(birthDate)}`}
        text="This can't be changed. Others see only your age."
      />
    </>
  );
}

export function WishFields({ form }) {
  return (
    <>
      <Labelled label="I'm here for">
        <ModeSwitches {...form.choice('modes')} />
      </Labelled>
      {MODES.filter((mode) => form.values.modes[mode]).map((mode) => (
        <Chips
          key={mode}
          label={`${MODE_LABELS[mode]}: what are you looking for?`}
          options={optionsOf(INTENTION_LABELS, INTENTIONS[mode])}
          {...form.choice('intentions')}
        />
      ))}
      <Field
        multiline
        label="Bio"
        placeholder="What do you care about? What makes a good day?"
        max={LIMITS.bio}
        {...form.field('bio')}
      />
      <Chips
        label="Lifestyle"
        options={optionsOf(LIFESTYLE_LABELS)}
        {...form.choice('lifestyle')}
      />
    </>
  );
}
