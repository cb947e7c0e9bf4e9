import { LETTER } from './vocabulary';

const DATE = '\\d{1,4}[./-]\\d{1,2}(?:[./-]\\d{0,4})?';
const TIME = '\\d{1,2}:\\d\\d(?::\\d\\d)?(?: ?[ap]\\.?m\\.?)?';

/** What a messenger puts before each copied message: "[09/08/2027, 18:02] Ana: ". */
const SENDER = new RegExp(`^(?:\\[(?:${DATE},? ${TIME}|${TIME},? ${DATE})\\]|${DATE},? ${TIME} -) [^:]{1,40}: ?`, 'i');
const BULLET = /^(?:(?:[-–—•◦▪‣·>]+|[*+o](?= )|\[[ x]?\]) ?)+/;
const LIST_NUMBER = new RegExp(
  `^(?:\\(?\\d\\d?[.)](?!\\d)\\)?|\\d\\d? ?[:–-](?= ${LETTER})|(?:#|[Ee]xercise )\\d\\d?[.:)]?(?= )|\\(?[a-hA-H][.):](?= )) ?`,
);

/** Emoji, ticks, direction marks, and the signs for bold and italic. A star between numbers is a times sign. */
const DECORATION =
  /[\uD83C-\uD83E][\uDC00-\uDFFF]|[\u200B-\u200F\u202A-\u202E\u2060\u2300-\u23FF\u25A0-\u27BF\u2B00-\u2BFF\uE000-\uF8FF\uFE0F_`]|\*\*+|(?<![\d%] ?(?:kg|lbs?)? ?)\*|\*(?! ?\d)/;
const QUOTATION = /(?<=^| )"(?:[^"]|"")+"(?=$|[ :])/;
const DECORATION_OUTSIDE_QUOTES = new RegExp(`(${QUOTATION.source})|${DECORATION.source}`, 'gi');

export function withoutDecoration(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/[\uFF01-\uFF5E]/g, (wide) => wide.normalize('NFKC'))
    .replace(/(\d)\uFE0F?\u20E3/g, '$1. ')
    .replace(/[✕✖]/g, '×')
    .replace(DECORATION_OUTSIDE_QUOTES, '$1')
    .replace(/ +/g, ' ')
    .trim();
}

/** A plan's name and a cue are the coach's own words, whatever they look like. */
export function isVerbatim(line: string): boolean {
  return /^\s*(?:plan|cue):/i.test(line);
}

export interface TidyLine {
  content: string;
  /** It is set as a heading: with "#", in bold, or before a colon. */
  emphasised: boolean;
  /** It is indented, bulleted or numbered. */
  listed: boolean;
}

/** A line without what messengers, notes apps and Markdown add to it. */
export function tidyLine(line: string): TidyLine {
  const spaced = line
    .replace(/[\s\u200E]+/g, ' ')
    .trim()
    .replace(SENDER, '');
  if (isVerbatim(spaced)) return { content: spaced, emphasised: false, listed: false };

  const plain = withoutDecoration(
    spaced
      .replace(/^#+ /, '')
      .replace(/^[=-]{2,} ?| ?[=-]{2,}$/g, '')
      .replace(/^\* /, '- '),
  );
  const content = plain.replace(BULLET, '').replace(LIST_NUMBER, '');
  return {
    content,
    emphasised: /^#+ |^[*=]\S.*[*=]$/.test(spaced) || content.endsWith(':'),
    listed: /^\s/.test(line) || content !== plain,
  };
}
