import { countGraphemes } from 'unicode-segmenter/grapheme';
import { i18n } from '../../i18n';

export const MAX_POST_LENGTH = 280;
export const MAX_COMMENT_LENGTH = 500;

/**
 * Measures text as the server does: trimmed, with each emoji as one character.
 * @returns {{length: number, error?: string}}
 */
export function measureText(text, maxLength) {
  const length = countGraphemes(text.trim());
  const excess = length - maxLength;
  return { length, error: excess > 0 ? i18n.t('community:tooLong', { count: excess }) : undefined };
}
