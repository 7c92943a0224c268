import { escape } from 'html-escaper';
import MarkdownIt from 'markdown-it';
import type { ArticleResponse } from './news.dto.js';

// markdown-it escapes raw HTML and drops script links by default.
const markdown = new MarkdownIt().disable(['image', 'table', 'code', 'fence']);

const STYLES = `
  body { margin: 0 auto; max-width: 40rem; font: 17px/1.6 system-ui, sans-serif; color: #0F172A }
  img, video { display: block; width: 100%; aspect-ratio: 16 / 9; object-fit: cover }
  main { padding: 0 20px 40px; overflow-wrap: anywhere }
  h1, h2, h3 { line-height: 1.25 }
  blockquote { margin: 0; padding-left: 16px; border-left: 3px solid #2563EB }
  .summary { color: #475569; font-size: 19px }
  .open { display: block; padding: 12px; border-radius: 14px; background: #2563EB; color: #FFF;
    font-weight: 600; text-align: center; text-decoration: none }
`;

/** The page behind a shared link, with Open Graph tags for the link's preview. */
export function renderStoryPage(article: ArticleResponse): string {
  const title = escape(article.title);
  const summary = escape(article.summary);
  const imageUrl = new URL(article.imageUrl ?? '', article.shareUrl).href;
  const cover = article.videoUrl
    ? `<video src="${article.videoUrl}" poster="${article.imageUrl}" controls playsinline></video>`
    : `<img src="${article.imageUrl}" alt="">`;
  return `<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <meta property="og:title" content="${title}">
    <meta property="og:description" content="${summary}">
    <meta property="og:image" content="${imageUrl}">
    <style>${STYLES}</style>
  </head>
  <body>
    ${cover}
    <main>
      <h1>${title}</h1>
      <p class="summary">${summary}</p>
      ${markdown.render(article.body)}
      <a class="open" href="homestretch://news/${article.id}">Open in Homestretch</a>
    </main>
  </body>
</html>`;
}
