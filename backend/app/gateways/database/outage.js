import { AppError } from '../../errors.js';

export const databaseOutage = (cause) =>
  new AppError('unavailable', 'errors.database', {
    cause,
  });

export const diskFull = (cause) => new AppError('unavailable', 'errors.diskFull', { cause });
