import unhomoglyph from 'unhomoglyph';

/**
 * What a name looks like: its skeleton by Unicode's confusables (UTS 39), without case, accents,
 * spaces or ornaments. Capital I is confusable with l, so without case i is too.
 */
export const lookOf = (name) =>
  unhomoglyph(unhomoglyph(name.normalize('NFKD')).toLowerCase())
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|\p{Default_Ignorable_Code_Point}/gu, '')
    .replaceAll('i', 'l');
