import { AppError } from '../../errors.js';

/** Thrown to roll a transaction back when what it writes turns out to be stored already. */
export const alreadyStored = () => new AppError('already_decided', 'errors.alreadySent');

/**
 * Runs `store`, and looks for an earlier result only if it is refused. So a first sending costs no
 * look-up, and a repeat gets its first answer even if the match has closed or a limit was hit since.
 */
export async function onceOnly(store, findEarlier) {
  try {
    return await store();
  } catch (error) {
    const earlier = error instanceof AppError && error.statusCode < 500 && (await findEarlier());
    if (!earlier) throw error;
    return earlier;
  }
}
