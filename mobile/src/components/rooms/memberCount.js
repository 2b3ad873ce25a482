export const memberCountOf = ({ memberCount }) =>
  `${memberCount.toLocaleString('en-US')} ${memberCount === 1 ? 'member' : 'members'}`;
