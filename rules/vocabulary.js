// The fixed lists, as ids. Their labels are in the catalogues, under `profile`. The deck stores an id's
// position as a bit, so lists only grow at the end.

export const MODES = ['dating', 'friendship'];

export const GENDERS = ['woman', 'man', 'nonbinary'];

export const INTENTIONS = {
  dating: ['long_term', 'life_partner', 'casual', 'non_monogamy', 'still_deciding'],
  friendship: [
    'close_friends',
    'activity_partner',
    'organizing',
    'new_in_town',
    'good_conversation',
  ],
};

export const LIFESTYLE = [
  'vegan',
  'vegetarian',
  'sober',
  'non_smoker',
  'has_kids',
  'wants_kids',
  'childfree',
  'pets',
  'outdoors',
  'sports',
  'books',
  'music',
  'arts',
  'cooking',
  'volunteering',
  'spiritual',
];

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

export const intentionsIn = (mode, intentions) =>
  intentions.filter((id) => INTENTIONS[mode].includes(id));
