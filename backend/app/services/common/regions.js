import { translatorFor } from '../../languages.js';

const codes = (list) => list.split(/\s+/);

/** The deck stores a state's position as a bit, so a list only grows at its end, to at most 52. */
export const REGIONS = {
  US: codes(`AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT
    NE NV NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY`),
  BR: codes(`AC AL AP AM BA CE DF ES GO MA MT MS MG PA PB PR PE PI RJ RN RS RO RR SC SP SE TO`),
};

export const stateCodes = (region) => REGIONS[region];

/** Each state's `code` and `name`, in the alphabetical order of that language. */
export function statesIn(region, language) {
  const t = translatorFor(language);
  const { compare } = new Intl.Collator(language);
  return REGIONS[region]
    .map((code) => ({ code, name: t(`stateNames.${region}.${code}`) }))
    .sort((a, b) => compare(a.name, b.name));
}
