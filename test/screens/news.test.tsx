import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createArticle, createArticlePage } from '../factories/news';
import {
  adapters,
  api,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  waitUntilCached,
} from '../testPhone';

const article = createArticle();
const hatsArticle = createArticle({ id: 'article-2', title: 'Derby hats', tags: ['lifestyle'] });
const video = createArticle({ type: 'video', tags: ['videos'], videoUrl: '/media/video-1' });

async function openArticle(values = article) {
  api.respond('GET /news/{id}', values);
  await renderApp(`/news/${values.id}`);
  await screen.findByRole('heading', { name: values.title });
}

function getPlayerProps() {
  return adapters.VideoPlayer.mock.lastCall?.[0];
}

describe('News', () => {
  it('shows only the selected tag', async () => {
    api.respond('GET /news', createArticlePage(article, hatsArticle));
    await renderApp('/news');
    await screen.findByText(article.title);

    fireEvent.press(screen.getByRole('radio', { name: 'Lifestyle' }));

    expect(await screen.findByText('Derby hats')).toBeOnTheScreen();
    expect(screen.queryByText(article.title)).toBeNull();
  });

  it('requests a tag that the loaded pages lack, and shows its empty state', async () => {
    api.respond('GET /news', createArticlePage(article));
    await renderApp('/news');
    await screen.findByText(article.title);
    api.respond('GET /news', createArticlePage());

    fireEvent.press(screen.getByRole('radio', { name: 'Videos' }));

    expect(await screen.findByText('Nothing in Videos yet')).toBeOnTheScreen();
    expect(api.getRequests('GET /news').at(-1)?.url).toContain('tag=videos');
  });

  it('shows a listed article after an offline restart, with its update time', async () => {
    api.respond('GET /news', createArticlePage(article));
    await renderApp('/news');
    await waitUntilCached(article.title);
    setOnline(false);

    await restartApp(`/news/${article.id}`);

    expect(await screen.findByText(article.body)).toBeOnTheScreen();
    expect(await screen.findByText(/You’re offline\. Updated/)).toBeOnTheScreen();
  });
});

describe('Article', () => {
  it('renders raw HTML as text', async () => {
    await openArticle(createArticle({ body: '<b>Hats</b>' }));

    expect(screen.getByText('<b>Hats</b>')).toBeOnTheScreen();
  });

  it('opens a web link in the in-app browser', async () => {
    await openArticle(createArticle({ body: '[Results](https://example.com/results)' }));

    fireEvent.press(screen.getByRole('link', { name: 'Results' }));

    expect(adapters.browser.openPage).toHaveBeenCalledWith('https://example.com/results');
  });

  it('shares the title and shareUrl', async () => {
    await openArticle();

    await pressButton('Share');

    expect(adapters.shareSheet.shareLink).toHaveBeenCalledWith(article.title, article.shareUrl);
  });

  it('shows a withdrawn article as unavailable', async () => {
    api.refuse('GET /news/{id}', 404, 'not_found');

    await renderApp('/news/article-1');

    expect(await screen.findByText('This story is no longer available')).toBeOnTheScreen();
  });
});

describe('Video', () => {
  it('mounts the player only after Play is pressed', async () => {
    await openArticle(video);
    expect(adapters.VideoPlayer).not.toHaveBeenCalled();

    await pressButton('Play video');

    expect(getPlayerProps()?.url).toBe(`${adapters.apiUrl}/media/video-1`);
  });

  it('loads again on retry after a player error', async () => {
    await openArticle(video);
    await pressButton('Play video');
    act(() => getPlayerProps()?.onError());
    expect(screen.getByText('This video didn’t play.')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByLabelText('Loading video')).toBeOnTheScreen();
  });

  it('offers a retry when loading exceeds the request timeout', async () => {
    await openArticle(video);
    jest.useFakeTimers();
    await pressButton('Play video');

    act(() => jest.advanceTimersByTime(adapters.requestTimeoutMs));
    jest.useRealTimers();

    expect(screen.getByText('This video is taking too long to load.')).toBeOnTheScreen();
  });

  it('pauses when another screen covers it', async () => {
    api.respond('GET /news', createArticlePage({ ...video, id: 'video-2', title: 'Gate school' }));
    await openArticle(video);
    await pressButton('Play video');

    await pressButton(/Gate school/);

    await waitFor(() => expect(getPlayerProps()?.isVisible).toBe(false));
  });
});
