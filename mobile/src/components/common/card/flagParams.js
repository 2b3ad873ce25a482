/** The parameters of the Safety route, over a card. A report on a match's card carries their conversation. */
export const flagParams = ({ id, displayName }, matchId = null) => ({
  person: { id, displayName },
  context: matchId ? 'conversation' : 'card',
  refId: matchId,
  overCard: true,
});
