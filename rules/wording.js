export const APP_NAME = 'Left Leaning Dating';

export const DELETED_NAME = 'Deleted user';

/** Stands in for a name that a moderator took down, until its owner picks another. */
export const REMOVED_NAME = 'Member';

/** Stands in for a name that was chosen after its owner's match with the reader ended. */
export const PAST_MATCH_NAME = 'Past match';
