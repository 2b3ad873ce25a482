// First messages to offer, from the other person's card and the causes that the two share.
import { t } from '../../language';

const MOST = 3;
const QUOTED = 70;

/** Cut between words, where it has any. */
function quote(answer) {
  const letters = [...answer.replace(/\s+/g, ' ')];
  if (letters.length <= QUOTED) return letters.join('');
  return `${letters
    .slice(0, QUOTED)
    .join('')
    .replace(/[,.;:]? \S*$/, '')}…`;
}

const onAnswer = ({ prompt, text }) =>
  t('openers.onAnswer', { answer: quote(text), question: t(`openers.questions.${prompt}`) });

const onCause = (key, id) => id && t(key, { cause: t(`profile.causes.${id}`) });

/** Two or three texts, the most personal first. Without a card, they suit anyone. */
export function openersFor({ answers = [], causes = [] } = {}, ownCauses = []) {
  const [first, ...others] = answers.map(onAnswer);
  const shared = causes.filter((id) => ownCauses.includes(id));
  const theirs = causes.find((id) => !shared.includes(id));
  return [
    first,
    onCause('openers.sharedCause', shared[0]),
    ...others,
    onCause('openers.anotherSharedCause', shared[1]),
    onCause('openers.theirCause', theirs),
    t('openers.week'),
    t('openers.onYourMind'),
  ]
    .filter(Boolean)
    .slice(0, MOST);
}
