import { parseMarkdown } from '../markdown';

function createParagraph(text: string) {
  return { type: 'paragraph', spans: [{ text }] };
}

describe('parseMarkdown', () => {
  it('parses headings, paragraphs and quotes in source order', () => {
    expect(parseMarkdown('## Draw\n\nPost 5\n\n> Perfect')).toMatchObject([
      { type: 'heading', spans: [{ text: 'Draw' }] },
      createParagraph('Post 5'),
      { type: 'quote', blocks: [createParagraph('Perfect')] },
    ]);
  });

  it('combines nested emphasis and links in one span', () => {
    expect(parseMarkdown('**[*Ferry*](https://example.com)** wins')).toMatchObject([
      {
        spans: [
          { text: 'Ferry', isBold: true, isItalic: true, url: 'https://example.com' },
          { text: ' wins', isBold: false, isItalic: false, url: undefined },
        ],
      },
    ]);
  });

  it('keeps the start number and the nesting of lists', () => {
    expect(parseMarkdown('3. Stir\n   - gently')).toMatchObject([
      {
        firstNumber: 3,
        items: [[createParagraph('Stir'), { type: 'list', items: [[createParagraph('gently')]] }]],
      },
    ]);
  });

  it.each(['<b>Hats</b>', '[Open](file:///notes.txt)'])('keeps %s as literal text', (source) => {
    expect(parseMarkdown(source)).toMatchObject([createParagraph(source)]);
  });

  it('returns no blocks for an empty body', () => {
    expect(parseMarkdown('')).toEqual([]);
  });
});
