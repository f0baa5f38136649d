import { Platform } from 'react-native';

const WORD_JOINER = '\u2060';
/** A character that another follows within its word, where one of the two is Hangul. */
const INSIDE_KOREAN_WORD = /[가-힣](?=\S)|\S(?=[가-힣])/g;

/**
 * Android may end a line after any Korean syllable, and React Native has a setting against that only
 * for iOS. Unicode's invisible word joiner forbids the break.
 */
export function keepWordsWhole(text: string): string {
  return Platform.OS === 'android' ? text.replace(INSIDE_KOREAN_WORD, `$&${WORD_JOINER}`) : text;
}
