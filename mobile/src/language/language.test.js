import { localization } from '../../test/phoneParts';
import {
  currentLanguage,
  dateOrder,
  formatDate,
  formatDistance,
  heightInWords,
  formatList,
  formatTime,
  pickLanguage,
  startLanguage,
} from '.';

const { getLocales, getCalendars } = localization;
const usual = [getLocales(), getCalendars()];

function setPhone(tags, measurementSystem, uses24hourClock) {
  const locales = tags.map((languageTag) => {
    const [languageCode, regionCode] = languageTag.split('-');
    return { languageTag, languageCode, regionCode, measurementSystem };
  });
  getLocales.mockReturnValue(locales);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  return startLanguage();
}

afterEach(() => {
  getLocales.mockReturnValue(usual[0]);
  getCalendars.mockReturnValue(usual[1]);
  return pickLanguage(null);
});

const plain = (text) => text.replace(/\s/g, ' ');
const halfPastMidnight = new Date(2027, 0, 5, 0, 30);

test("the language is the device's until one is picked, which outlasts a restart", async () => {
  await setPhone(['de-DE', 'es-MX'], 'metric', true);
  expect(currentLanguage()).toBe('es');
  await pickLanguage('pt-BR');
  await startLanguage();
  expect(currentLanguage()).toBe('pt-BR');
  await pickLanguage(null);
  expect(currentLanguage()).toBe('es');
});

test('measures and the clock follow the phone, whatever the language', async () => {
  await setPhone(['es-US'], 'us', false);
  expect([formatDistance(25), heightInWords(182)]).toEqual(['25 km (16 mi)', '6 pies 0 pulg.']);
  expect(formatTime(halfPastMidnight)).toMatch(/^12:30\sa/);

  await setPhone(['en-US'], 'metric', true);
  expect([formatDistance(1000), heightInWords(182)]).toEqual(['1,000 km', '182 cm']);
  expect(formatTime(halfPastMidnight)).toBe('00:30');
});

test("dates and lists are written in the reader's way", async () => {
  await setPhone(['pt-BR'], 'metric', true);
  expect(plain(formatDate('1994-05-01'))).toBe('1 de maio de 1994');
  expect(dateOrder()).toEqual(['day', 'month', 'year']);
  expect(formatList(['nome', 'bio', 'altura'])).toBe('nome, bio e altura');

  await setPhone(['en-GB'], 'uk', true);
  expect(plain(formatDate('1994-05-01'))).toBe('1 May 1994');
});
