import { Tag, Tags } from '../common/chips';
import { reasonsOf } from './caseWords';

/** Why a case was opened: the reporters' reasons, or what the photo check found. */
export function CaseTags({ file }) {
  if (file.reasons.length === 0) return null;
  return (
    <Tags>
      {reasonsOf(file).map((label, index) => (
        <Tag
          key={label}
          label={label}
          tone={/underage/.test(file.reasons[index]) ? 'danger' : 'brand'}
        />
      ))}
    </Tags>
  );
}
