import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { usePosts } from '../../api/posts';
import { useAuthStore } from '../../stores/authStore';
import { getDraft, storeDraft, useDraftStore } from '../../stores/draftStore';
import { useToastStore } from '../../stores/toastStore';
import { buildErrorBody, buildPage, buildProfile } from '../../tests/builders';
import { buildOtherUser } from '../../tests/chatBuilders';
import { buildForumQuestion, buildPost } from '../../tests/communityBuilders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import CommunityScreen from './CommunityScreen';
import ComposePostScreen from './ComposePostScreen';
import { insertFormula } from './formulaSnippets';
import PostDetailScreen from './PostDetailScreen';
import SearchScreen from './SearchScreen';

jest.mock('expo-crypto', () => require('node:crypto'));

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function renderFeed(...posts) {
  mockApi.onGet('/posts').reply(200, buildPage(posts));
  return renderScreen(CommunityScreen);
}

function listSentBodies() {
  return mockApi.history.post.map(({ data }) => JSON.parse(data));
}

beforeEach(() => useDraftStore.setState({ drafts: {} }));

describe('feed', () => {
  it('names the editors and a deleted author', async () => {
    const deletedAuthor = buildOtherUser({ displayName: null, isDeleted: true });
    renderFeed(
      buildPost({ kind: 'curated', author: null }),
      buildPost({ id: 'post-2', author: deletedAuthor }),
    );

    expect(await screen.findByText('Kasauti editors')).toBeOnTheScreen();
    expect(screen.getByText('Deleted user')).toBeOnTheScreen();
  });

  it('shows a like before the response and rolls it back on failure', async () => {
    let respond;
    mockApi.onPut('/posts/post-1/like').reply(() => new Promise((resolve) => (respond = resolve)));
    renderFeed(buildPost());

    await pressButton('Like, 4');
    await screen.findByRole('button', { name: 'Remove like, 5' });
    await act(async () => respond([503, buildErrorBody('service_unavailable')]));

    expect(await screen.findByRole('button', { name: 'Like, 4' })).toBeOnTheScreen();
    expect(useToastStore.getState().toast.tone).toBe('danger');
  });

  it('removes a post that a like reveals to be hidden', async () => {
    mockApi.onPut('/posts/post-1/like').reply(404, buildErrorBody('not_found'));
    renderFeed(buildPost());
    await screen.findByText('Revise optics');
    mockApi.onGet('/posts').reply(200, buildPage([]));

    await pressButton('Like, 4');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it.each([
    [0, 2],
    [900, 1],
  ])('at scroll offset %i has made %i requests after the app resumes', async (offset, expectedCount) => {
    const { queryClient } = renderFeed(buildPost());
    await screen.findByText('Revise optics');
    const [list] = screen.UNSAFE_getAllByProps({ keyboardDismissMode: 'on-drag' });
    act(() => list.props.onScroll({ nativeEvent: { contentOffset: { y: offset } } }));

    await act(async () => queryClient.getQueryCache().onFocus());

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(mockApi.history.get.filter(({ url }) => url === '/posts')).toHaveLength(expectedCount);
  });

  it('shows markup and a javascript: link as text', async () => {
    renderFeed(buildPost({ text: '<script>alert(1)</script>', linkUrl: 'javascript:alert(1)' }));

    expect(await screen.findByText('<script>alert(1)</script>')).toBeOnTheScreen();
    expect(screen.getByText('javascript:alert(1)')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  it('reports a post with the chosen reason', async () => {
    mockApi.onPost('/abuse-reports').reply(204);
    renderFeed(buildPost());

    await pressButton('Post options');
    await pressButton('Report post');
    fireEvent.press(screen.getByRole('radio', { name: 'Cheating or leak' }));
    await pressButton('Send report');

    await waitFor(() => expect(screen.queryByText('Send report')).toBeNull());
    expect(listSentBodies()).toEqual([
      { targetType: 'post', targetId: 'post-1', reason: 'cheating', details: '' },
    ]);
  });

  it('blocks the author of a post after confirmation', async () => {
    mockApi.onPost('/blocks', { userId: 'user-2' }).reply(204);
    renderFeed(buildPost());
    await pressButton('Post options');
    await pressButton('Block Arjun K.');
    mockApi.onGet('/posts').reply(200, buildPage([]));

    await pressButton('Block');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
    expect(useToastStore.getState().toast.message).toBe('Arjun K. is blocked');
  });

  it('shares a web link with other apps', async () => {
    mockApi.onGet('/connections').reply(200, buildPage([]));
    const { services } = renderFeed(buildPost());
    await pressButton('Share');
    await screen.findByText('Connect with someone to chat with them');

    await pressButton('Other apps');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'Revise optics\nhttp://api.test/links/posts/post-1',
    );
  });

  it('tells a suspended student why they cannot post', async () => {
    useAuthStore.setState({ profile: buildProfile({ isSuspended: true }) });
    renderFeed(buildPost());

    await screen.findByText('Revise optics');
    expect(screen.getByText(/community access is suspended/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New post' })).toBeNull();
  });
});

describe('composer', () => {
  it('keeps the draft after a failure and resends it with the same idempotency key', async () => {
    mockApi.onPost('/posts').networkErrorOnce().onPost('/posts').reply(201, buildPost());
    const { onNavigate, services } = renderScreen(ComposePostScreen);
    fireEvent.changeText(screen.getByLabelText('Your post'), 'My notes');
    fireEvent.changeText(screen.getByLabelText('Link (optional)'), 'ncert.nic.in');

    await pressButton('Post');
    await screen.findByText(/Cannot reach Kasauti/);
    expect(getDraft('post').values.text).toBe('My notes');
    await pressButton('Post');

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith({ name: 'PostDetail', params: { postId: 'post-1' } }),
    );
    const [firstBody, secondBody] = listSentBodies();
    expect(firstBody).toMatchObject({ linkUrl: 'https://ncert.nic.in', idempotencyKey: expect.any(String) });
    expect(secondBody).toEqual(firstBody);
    expect(getDraft('post')).toBeUndefined();
    expect(services.imagePicker.pickImage).not.toHaveBeenCalled();
  });

  it('tells a suspended student before they write', () => {
    useAuthStore.setState({ profile: buildProfile({ isSuspended: true }) });
    renderScreen(ComposePostScreen);

    expect(screen.getByText(/community access is suspended/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Post' })).toBeNull();
  });

  it('keeps a draft from the next account on the device', () => {
    storeDraft('post', { text: 'Private' });
    useAuthStore.setState({ userId: 'user-9' });

    expect(getDraft('post')).toBeUndefined();
  });

  it.each([
    ['Use', 3, 'Use $x^{2}$ '],
    ['$a + $', 5, '$a + x^{2}$'],
    ['$$a + $$', 6, '$$a + x^{2}$$'],
  ])('inserts a formula into %s at index %i', (text, index, expectedText) => {
    expect(insertFormula(text, index, 'x^{2}').text).toBe(expectedText);
  });
});

describe('post screen', () => {
  it("shows the feed's copy of a post while the server is unreachable", async () => {
    mockApi.onGet(/posts\/post-1/).networkError();
    function FeedThenPost(screenProps) {
      const isFeedLoaded = usePosts({ filter: 'for_you' }).isSuccess;
      return isFeedLoaded ? <PostDetailScreen {...screenProps} /> : null;
    }
    mockApi.onGet('/posts').reply(200, buildPage([buildPost()]));

    renderScreen(FeedThenPost, { params: { postId: 'post-1' } });

    await screen.findByText('Could not load this');
    expect(screen.getByText('Revise optics')).toBeOnTheScreen();
  });

  it('drops a cached post once the server reports it as missing', async () => {
    mockApi.onGet('/posts/post-1').reply(200, buildPost());
    mockApi.onGet('/posts/post-1/comments').reply(200, buildPage([]));
    const { queryClient } = renderScreen(PostDetailScreen, { params: { postId: 'post-1' } });
    await screen.findByText('No comments yet');

    mockApi.onGet('/posts/post-1').reply(404, buildErrorBody('not_found'));
    await act(() => queryClient.invalidateQueries());

    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add a comment')).toBeNull();
  });
});

describe('search', () => {
  it('searches the selected collection for the typed text', async () => {
    mockApi.onGet('/search/posts').reply(200, buildPage([]));
    mockApi.onGet('/search/questions').reply(200, buildPage([buildForumQuestion()]));
    renderScreen(SearchScreen);

    fireEvent.changeText(screen.getByLabelText('Search'), ' प्रकाश ');
    await screen.findByText('Nothing for “प्रकाश”');
    fireEvent.press(screen.getByRole('tab', { name: 'Questions' }));

    expect(await screen.findByText('Why is the sky blue?')).toBeOnTheScreen();
    expect(mockApi.history.get.at(-1).params.q).toBe('प्रकाश');
  });
});
