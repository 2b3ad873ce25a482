/** What the app's web build keeps in localStorage for a member who has signed in. */
export const signedInStorage = ({ token }) => [
  { name: 'lld-token', value: token },
  { name: 'lld.session', value: JSON.stringify('member') },
];
