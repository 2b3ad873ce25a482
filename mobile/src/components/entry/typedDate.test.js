import { localization } from '../../../test/phoneParts';
import { startLanguage } from '../../language';
import { readBirthDate } from './typedDate';

describe('a typed date', () => {
  const read = (typed) => readBirthDate(typed, '2027-01-06');

  test.each([
    '1990-04-23',
    '23/04/1990',
    '4/23/1990',
    ' 23.4.1990 ',
    '23 04 1990',
    '04231990',
    '23041990',
    '19900423',
    'April 23rd, 1990',
    'the 23rd of apr. 1990',
    '23-APR-1990',
    '1990 April 23',
    '23 de abril de 1990',
    '１９９０／０４／２３',
  ])('reads %s', (typed) => expect(read(typed)).toEqual({ date: '1990-04-23' }));

  test('asks only where two different days fit', () => {
    expect(read('3/4/1990').choices).toEqual(['1990-03-04', '1990-04-03']);
    expect(read('4/4/1990')).toEqual({ date: '1990-04-04' });
  });

  test.each([
    [' ', /Enter your date/],
    ['23/04/90', /four digits/],
    ['April 23, 90', /four digits/],
    ['29/02/2001', /does not exist/],
    ['13/13/1990', /does not exist/],
    ['23/04/2090', /future/],
    ['23/04/1890', /too long ago/],
    ['April 1990', /month, day and year/],
    ['Smarch 3 1990', /month, day and year/],
  ])('names what is wrong with "%s"', (typed, cause) => expect(read(typed).problem).toMatch(cause));

  async function readIn(languageTag, typed) {
    const [languageCode, regionCode] = languageTag.split('-');
    const usual = localization.getLocales();
    localization.getLocales.mockReturnValue([{ languageTag, languageCode, regionCode }]);
    await startLanguage();
    localization.getLocales.mockReturnValue(usual);
    return read(typed);
  }

  test.each([
    ['pt-BR', '03/04/1990', '1990-04-03'],
    ['pt-BR', '03041990', '1990-04-03'],
    ['pt-BR', '1º de março de 1990', '1990-03-01'],
    ['pt-BR', 'primeiro de maio de 1990', '1990-05-01'],
    ['pt-BR', 'dia 7/set/1990', '1990-09-07'],
    ['es-MX', '3-4-1990', '1990-04-03'],
    ['es-MX', '1ro de enero del 1990', '1990-01-01'],
    ['es-MX', 'martes 4 de diciembre de 1990', '1990-12-04'],
    ['es-PE', '9 de setiembre de 1990', '1990-09-09'],
    ['en-GB', '3/4/1990', '1990-04-03'],
    ['en-US', '12 de enero de 1990', '1990-01-12'],
  ])('in %s, reads %s', async (tag, typed, date) =>
    expect(await readIn(tag, typed)).toEqual({ date }),
  );

  test('asks a Spanish speaker in the United States, where both orders are written', async () => {
    const { problem } = await readIn('es-US', '3/4/1990');
    expect(problem).toMatch(/^Puede ser 3 de abril de 1990 o 4 de marzo de 1990/);
  });
});
