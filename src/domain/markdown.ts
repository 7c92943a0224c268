import MarkdownIt, { type Token } from 'markdown-it';

export interface TextSpan {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  url?: string;
}

export type MarkdownBlock =
  | { type: 'paragraph' | 'heading'; spans: TextSpan[] }
  | { type: 'quote'; blocks: MarkdownBlock[] }
  | { type: 'list'; firstNumber?: number; items: MarkdownBlock[][] };

// The zero preset has every rule off, so HTML and any syntax not listed here stay literal text.
const parser = new MarkdownIt('zero').enable([
  'blockquote',
  'emphasis',
  'entity',
  'escape',
  'heading',
  'link',
  'list',
  'newline',
]);
parser.validateLink = (url) => /^(https?|mailto|tel):/i.test(url);

export function parseMarkdown(source: string): MarkdownBlock[] {
  return toBlocks(parser.parse(source, {}));
}

interface TokenGroup {
  openingToken: Token;
  innerTokens: Token[];
}

/** markdown-it emits a flat list, in which opening and closing tokens enclose each element. */
function groupTokens(tokens: Token[]): TokenGroup[] {
  const groups: TokenGroup[] = [];
  const outerLevel = tokens[0]?.level;
  for (const token of tokens) {
    if (token.level !== outerLevel) groups.at(-1)?.innerTokens.push(token);
    else if (token.nesting === 1) groups.push({ openingToken: token, innerTokens: [] });
  }
  return groups;
}

function toBlocks(tokens: Token[]): MarkdownBlock[] {
  return groupTokens(tokens).map(toBlock);
}

function toBlock({ openingToken, innerTokens }: TokenGroup): MarkdownBlock {
  switch (openingToken.type) {
    case 'blockquote_open':
      return { type: 'quote', blocks: toBlocks(innerTokens) };
    case 'bullet_list_open':
      return { type: 'list', items: toListItems(innerTokens) };
    case 'ordered_list_open': {
      const firstNumber = Number(openingToken.attrGet('start') ?? 1);
      return { type: 'list', firstNumber, items: toListItems(innerTokens) };
    }
    default: {
      const type = openingToken.type === 'heading_open' ? 'heading' : 'paragraph';
      return { type, spans: toSpans(innerTokens[0]?.children ?? []) };
    }
  }
}

function toListItems(tokens: Token[]): MarkdownBlock[][] {
  return groupTokens(tokens).map(({ innerTokens }) => toBlocks(innerTokens));
}

function toSpans(tokens: Token[]): TextSpan[] {
  const spans: TextSpan[] = [];
  const openTokens: Token[] = [];
  for (const token of tokens) {
    if (token.nesting === 1) openTokens.push(token);
    else if (token.nesting === -1) openTokens.pop();
    else if (getText(token)) spans.push(createSpan(getText(token), openTokens));
  }
  return spans;
}

function getText({ type, content }: Token): string {
  if (type === 'softbreak') return ' ';
  return type === 'hardbreak' ? '\n' : content;
}

function createSpan(text: string, openTokens: Token[]): TextSpan {
  const href = openTokens.find(({ tag }) => tag === 'a')?.attrGet('href');
  return {
    text,
    isBold: openTokens.some(({ tag }) => tag === 'strong'),
    isItalic: openTokens.some(({ tag }) => tag === 'em'),
    url: href ? String(href) : undefined,
  };
}
