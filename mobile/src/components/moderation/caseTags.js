import { isAboutAge } from '@left-leaning-dating/rules';
import { Tag, Tags } from '../common/chips';
import { reasonLabel } from './caseWords';

/** Why a case was opened: the reporters' reasons, or what the photo check found. */
export function CaseTags({ moderationCase: { kind, reasons }, children }) {
  if (reasons.length === 0 && !children) return null;
  return (
    <Tags>
      {reasons.map((id) => (
        <Tag key={id} label={reasonLabel(kind, id)} tone={isAboutAge(id) ? 'danger' : 'brand'} />
      ))}
      {children}
    </Tags>
  );
}
