const HANGUL_INITIALS = [...'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'];
const HANGUL_VOWELS = 'ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ'.split(' ');
const HANGUL_FINALS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(' ');

// NFD splits a syllable into conjoining jamo, which are three ranges of code points.
const KEYS_BY_JAMO_CODE_POINT = new Map([
  ...HANGUL_INITIALS.map((keys, index) => [0x1100 + index, keys] as const),
  ...HANGUL_VOWELS.map((keys, index) => [0x1161 + index, keys] as const),
  ...HANGUL_FINALS.map((keys, index) => [0x11a8 + index, keys] as const),
]);

const TELEX_KEYS_BY_TONE_MARK = new Map([
  ['\u0301', 's'],
  ['\u0300', 'f'],
  ['\u0309', 'r'],
  ['\u0303', 'x'],
  ['\u0323', 'j'],
]);
const TONE_MARK_PATTERN = `[${[...TELEX_KEYS_BY_TONE_MARK.keys()].join('')}]`;

function convertToJamo(text: string) {
  return [...text.normalize('NFD')].map((jamo) => KEYS_BY_JAMO_CODE_POINT.get(jamo.charCodeAt(0)) ?? jamo).join('');
}

/** Each modifier key follows its letter, and the tone key ends the word. */
function convertToTelex(text: string) {
  return text
    .normalize('NFD')
    .replace(/w/gi, '$&w')
    .replace(/(.)(\u0323?)\u0302/g, '$1$1$2')
    .replace(/\u0306|\u031b/g, 'w')
    .replaceAll('đ', 'dd')
    .replaceAll('Đ', 'Dd')
    .replace(
      new RegExp(`(${TONE_MARK_PATTERN})([a-z]*)`, 'gi'),
      (_, toneMark, letters) => letters + TELEX_KEYS_BY_TONE_MARK.get(toneMark),
    );
}

/** The keys that type `text` in that language. */
export function convertToKeystrokes(languageId: string, text: string) {
  if (languageId === 'ko') return convertToJamo(text);
  if (languageId === 'vi') return convertToTelex(text);
  return text;
}

/** Respells new-style Vietnamese (hoà, thuỷ) with the traditional tone placement (hòa, thủy). */
export function convertToTraditionalTonePlacement(text: string) {
  const openSyllableEnding = new RegExp(`(o(?=[ae])|(?<!q)u(?=y))(.)(${TONE_MARK_PATTERN})(?![\\p{L}\\p{M}])`, 'giu');
  return text.normalize('NFD').replace(openSyllableEnding, '$1$3$2').normalize('NFC');
}
