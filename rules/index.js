// The schemas have their own entry, `./schemas`, so that screens without a form do not load zod.
export * from './age.js';
export * from './distance.js';
export * from './filters.js';
export * from './height.js';
export * from './languages/index.js';
export * from './languages/phrase.js';
export * from './limits.js';
export * from './moderation.js';
export * from './presence.js';
export * from './protocol.js';
export * from './text.js';
export * from './typing.js';
export * from './vocabulary.js';
export * from './wording.js';
export * from './rooms.js';
