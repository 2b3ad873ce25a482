import { Tag, Tags } from '../common/chips';
import { reasonsOf } from './caseWords';

/** Why a case was opened: the reporters' reasons, or what the photo check found. */
export function CaseTags({ moderationCase }) {
  if (moderationCase.reasons.length === 0) return null;
  return (
    <Tags>
      {reasonsOf(moderationCase).map((label, index) => (
        <Tag
          key={label}
          label={label}
          tone={/underage/.test(moderationCase.reasons[index]) ? 'danger' : 'brand'}
        />
      ))}
    </Tags>
  );
}
