import { AppError } from '../../errors.js';

export const databaseOutage = (cause) =>
  new AppError('unavailable', 'The server cannot use its database right now. Try again soon.', {
    cause,
  });

export const diskFull = (cause) =>
  new AppError('unavailable', 'The server is out of disk space. Try again later.', { cause });
