// What a moderator can do with each kind of case. `told` means that the member reads the note.

const suspend = {
  action: 'suspend',
  label: 'Suspend',
  kind: 'danger',
  question: 'Suspend this member?',
  text: 'Their matches close, and they leave every deck and room. They can appeal once.',
  told: true,
};

const remove = {
  action: 'remove',
  label: 'Remove',
  kind: 'secondary',
  question: 'Remove content?',
  text: 'It is taken down for everyone, and its author is told.',
  told: true,
};

/** Removes one named item of a report's evidence. */
export const removalOf = (contentId) => ({ ...remove, question: 'Remove this?', contentId });

export const reversal = (decisionId) => ({
  action: 'reverse',
  decisionId,
  label: 'Reverse',
  question: 'Reverse this decision?',
  text: 'Removed content comes back, a suspension is lifted, and a dismissed case returns to the queue.',
});

export function actionsFor({ kind, suspensionId }) {
  const dismiss = (label, question, text) => ({ action: 'dismiss', label, question, text });
  return {
    report: [
      {
        ...dismiss('Dismiss', 'Dismiss this case?', 'Nothing changes, and the member is not told.'),
        kind: 'secondary',
      },
      { ...remove, choosesContent: true },
      suspend,
    ],
    photo: [
      dismiss('Approve', 'Approve this photo?', 'It goes on their card at once.'),
      {
        ...remove,
        question: 'Remove this photo?',
        text: 'It is rejected, and so is any copy of it.',
      },
      suspend,
    ],
    appeal: [
      {
        ...reversal(suspensionId),
        label: 'Lift suspension',
        question: 'Lift the suspension?',
        text: 'They can use the app again. Their old matches stay closed.',
      },
      {
        ...dismiss('Keep suspension', 'Keep the suspension?', "They can't appeal it again."),
        kind: 'secondary',
      },
    ],
  }[kind];
}
