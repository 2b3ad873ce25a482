// The fixed lists, as id to label. The deck stores an id's position as a bit, so lists only grow at the end.

export const MODE_LABELS = { dating: 'Dating', friendship: 'Friendship' };

export const GENDER_LABELS = { woman: 'Woman', man: 'Man', nonbinary: 'Nonbinary' };

const DATING_INTENTIONS = {
  long_term: 'Long-term relationship',
  life_partner: 'Life partner',
  casual: 'Something casual',
  non_monogamy: 'Open or polyamorous',
  still_deciding: 'Still deciding',
};

const FRIENDSHIP_INTENTIONS = {
  close_friends: 'Close friends',
  activity_partner: 'Things to do together',
  organizing: 'Organizing together',
  new_in_town: 'New in town',
  good_conversation: 'Good conversation',
};

export const INTENTION_LABELS = { ...DATING_INTENTIONS, ...FRIENDSHIP_INTENTIONS };

export const LIFESTYLE_LABELS = {
  vegan: 'Vegan',
  vegetarian: 'Vegetarian',
  sober: 'Sober',
  non_smoker: 'Non-smoker',
  has_kids: 'Has kids',
  wants_kids: 'Wants kids',
  childfree: 'Childfree',
  pets: 'Pets',
  outdoors: 'Outdoors',
  sports: 'Sports',
  books: 'Books',
  music: 'Music',
  arts: 'Arts',
  cooking: 'Cooking',
  volunteering: 'Volunteering',
  spiritual: 'Spiritual',
};

/** Why a photo was rejected, as its owner reads it. */
export const PHOTO_REJECTION_LABELS = {
  explicit: 'Our automatic check found that this photo may be explicit.',
  removed_before: 'This picture was removed by a moderator before.',
  removed: 'A moderator removed this photo.',
};

export const CAUSES = [
  'climate',
  'labor',
  'housing',
  'health_care',
  'racial_justice',
  'feminism',
  'lgbtq',
  'trans_rights',
  'reproductive_rights',
  'migrants',
  'indigenous',
  'disability',
  'education',
  'economic_justice',
  'democracy',
  'justice_reform',
  'land_and_food',
  'transit',
  'peace',
  'animals',
  'mutual_aid',
  'digital_rights',
];

export const PROMPTS = [
  'turning_point',
  'show_up',
  'mayor',
  'four_day_week',
  'hope',
  'changed_mind',
  'march_song',
  'potluck',
  'public_place',
  'petty_hill',
  'dinner_guest',
  'recharge',
  'teach',
  'lend',
];

export const MODES = Object.keys(MODE_LABELS);
export const GENDERS = Object.keys(GENDER_LABELS);
export const INTENTIONS = {
  dating: Object.keys(DATING_INTENTIONS),
  friendship: Object.keys(FRIENDSHIP_INTENTIONS),
};
export const LIFESTYLE = Object.keys(LIFESTYLE_LABELS);

export const intentionsIn = (mode, intentions) =>
  intentions.filter((id) => INTENTIONS[mode].includes(id));
