// What a moderator can do. `words` names the choice's section of the catalogue, `look` its button, and
// `key` its shortcut. Where it has `reasons`, the member is told one of them.
import { PHOTO_REASONS, REPORT_CASE_REASONS } from '@left-leaning-dating/rules';

const dismissal = (words, look = 'secondary') => ({ action: 'dismiss', words, look, key: 'd' });

const removal = (words, reasons) => ({
  action: 'remove',
  words,
  reasons,
  look: 'secondary',
  key: 'r',
});

const suspension = (words, reasons) => ({
  action: 'suspend',
  words,
  reasons,
  look: 'danger',
  key: 's',
});

/** The bin beside one item, which leaves the case open. */
export const removalOf = (contentId) => ({
  ...removal('removeOne', REPORT_CASE_REASONS),
  contentId,
});

/** `suspensions` is how many stand against the member, where that is known. */
export function reversalOf({ id, action, evidenceErased }, suspensions) {
  const lifting = suspensions === 1 ? 'liftOnly' : 'liftOne';
  const words = {
    dismiss: 'reopen',
    remove: evidenceErased ? 'reverseErased' : 'putBack',
    suspend: suspensions > 1 ? 'liftOneOfMany' : lifting,
  }[action];
  return { action: 'reverse', decisionId: id, words, look: 'primary', key: 'l' };
}

function forReport({ content }) {
  return [
    dismissal(content.some((item) => item.removed) ? 'close' : 'dismiss'),
    content.some((item) => !item.removed) && {
      ...removal('remove', REPORT_CASE_REASONS),
      choosesContent: true,
    },
    suspension('suspend', REPORT_CASE_REASONS),
  ];
}

function forPhoto({ photoStatus }) {
  const held = photoStatus === 'pending';
  return [
    held ? dismissal('approve', 'primary') : dismissal('close'),
    held && removal('removePhoto', PHOTO_REASONS),
    suspension('suspend', PHOTO_REASONS),
  ];
}

const forAppeal = ({ suspensionId, suspensions }) => [
  reversalOf({ id: suspensionId, action: 'suspend' }, suspensions),
  dismissal('keep'),
];

const BY_KIND = { report: forReport, photo: forPhoto, appeal: forAppeal };

export const actionsFor = (moderationCase) =>
  BY_KIND[moderationCase.kind](moderationCase).filter(Boolean);

export function actionsForGroup(kind) {
  const reasons = kind === 'photo' ? PHOTO_REASONS : REPORT_CASE_REASONS;
  return [
    dismissal(kind === 'photo' ? 'approveAll' : 'dismissAll'),
    removal('removeAll', reasons),
    suspension('suspendAll', reasons),
  ];
}
