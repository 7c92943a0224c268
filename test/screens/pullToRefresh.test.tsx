import { act, screen, waitFor } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { createArticle, createArticlePage } from '../factories/news';
import { createHorse } from '../factories/racing';
import { api, renderApp } from '../testPhone';

// Neither screen polls, so only the pull can cause a second request.

function getRefreshControlProps() {
  return screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props;
}

function pullToRefresh() {
  act(() => getRefreshControlProps().onRefresh());
}

async function openHorse() {
  api.respond('GET /horses/{id}', createHorse({ trainer: 'Clara Brandt' }));
  await renderApp('/horses/horse-1');
  await screen.findByText('Clara Brandt');
}

describe('pull to refresh', () => {
  it('refetches a scrolling screen', async () => {
    await openHorse();
    api.respond('GET /horses/{id}', createHorse({ trainer: 'Eli Marsh' }));

    pullToRefresh();

    expect(await screen.findByText('Eli Marsh')).toBeOnTheScreen();
  });

  it('refetches a paged list', async () => {
    api.respond('GET /news', createArticlePage(createArticle({ title: 'Old story' })));
    await renderApp('/news');
    await screen.findByText('Old story');
    api.respond('GET /news', createArticlePage(createArticle({ title: 'New story' })));

    pullToRefresh();

    expect(await screen.findByText('New story')).toBeOnTheScreen();
  });

  it('shows the spinner until the response arrives', async () => {
    await openHorse();
    const releaseResponses = api.delay('GET /horses/{id}');

    pullToRefresh();

    expect(getRefreshControlProps().refreshing).toBe(true);
    releaseResponses();
    await waitFor(() => expect(getRefreshControlProps().refreshing).toBe(false));
  });

  it('keeps the content when the refetch fails', async () => {
    await openHorse();
    api.fail('GET /horses/{id}');

    pullToRefresh();

    expect(await screen.findByText(/Couldn’t refresh/)).toBeOnTheScreen();
    expect(screen.getByText('Clara Brandt')).toBeOnTheScreen();
  });
});
