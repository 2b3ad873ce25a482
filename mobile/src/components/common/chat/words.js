export const STATUS_WORDS = {
  sending: 'Sending',
  sent: 'Sent',
  failed: 'Not sent, retry',
  refused: 'Not sent',
};

export const textOf = (message) => (message.removed ? 'Removed by a moderator' : message.text);

export const senderOf = (entry, otherName) => (entry.own ? 'You' : (entry.senderName ?? otherName));
