export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Sizes that forms and the server both hold. Text lengths count code points, after trimming. */
export const LIMITS = {
  ageMin: 18,
  ageFilterMax: 99,
  ageMax: 120,
  nameMin: 2,
  nameMax: 40,
  genderLabel: 40,
  pronouns: 30,
  bio: 500,
  causes: 5,
  answers: 3,
  answer: 200,
  heightMin: 120,
  heightMax: 230,
  photos: 6,
  photoSide: 1600,
  photoLeastSide: 32,
  photoPixels: 200_000_000,
  voiceSeconds: 30,
  message: 1000,
  note: 1000,
  ideaTitle: 100,
  ideaText: 1000,
  hiddenFrom: 200,
  hiddenFromLabel: 60,
  codeDigits: 6,
  codeTries: 5,
  page: 50,
  bodyBytes: 64 * 1024,
  frameBytes: 16 * 1024,
  uploadBytes: 15 * 1024 * 1024,
};

export const DAILY_LIMITS = [1, 3, 5];
export const DEFAULT_DAILY_LIMIT = 5;

/** How long things last, in milliseconds. */
export const LIFETIMES = {
  code: 10 * MINUTE,
  signUp: DAY,
  emailChange: 7 * DAY,
  secondTry: DAY,
  idleSession: 90 * DAY,
  underageHold: 180 * DAY,
  replyReminder: 3 * DAY,
  secondLook: 30 * DAY,
  evidence: 90 * DAY,
  deletedEmailHash: 90 * DAY,
};
