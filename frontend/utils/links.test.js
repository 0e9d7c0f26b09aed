import { buildShareLink, parseShareLink } from './links';

const API_URL = 'https://api.test';

it('parses the path of a share link', () => {
  expect(parseShareLink(API_URL, buildShareLink(API_URL, 'posts/post-1'))).toBe('posts/post-1');
});

it.each([
  'https://api.example/links/posts/post-1',
  'https://api.test/links/wallet/withdraw',
  'https://api.test/links/questions/question-1/edit',
])('does not treat %s as a share link', (url) => {
  expect(parseShareLink(API_URL, url)).toBeNull();
});
