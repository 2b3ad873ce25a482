import { fill, see, tap } from './controls.js';

/** From Welcome. */
export async function askForCode(page, email) {
  await tap(page, 'Sign up');
  await fill(page, 'Email', email);
  await tap(page, 'Send code');
  await see(page, 'Check your email');
}

export const signUpIn = (world) => async (page, email) => {
  await askForCode(page, email);
  await fill(page, 'Code', world.codeFor(email));
};
