import { parseYouTubeId } from './links';

test.each([
  ['https://youtu.be/abcdefghi_-', 'abcdefghi_-'],
  ['https://youtu.be/abcdefghi_-?t=30', 'abcdefghi_-'],
  ['https://www.youtube.com/watch?v=abcdefghi_-', 'abcdefghi_-'],
  ['https://m.youtube.com/watch?feature=share&v=abcdefghi_-', 'abcdefghi_-'],
  ['https://youtube.com/shorts/abcdefghi_-', 'abcdefghi_-'],
  ['https://www.youtube.com/watch?v=short', undefined],
  ['https://example.com/watch?v=abcdefghi_-', undefined],
])('the video id of %s is %s', (url, expected) => {
  expect(parseYouTubeId(url)).toBe(expected);
});
