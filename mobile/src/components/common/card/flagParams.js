/** The parameters of the Safety route, for a report made from a card. */
export const flagParams = ({ id, displayName }) => ({
  person: { id, displayName },
  context: 'card',
  refId: null,
});
