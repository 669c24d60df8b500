import { parsePageOrigin } from '../parsePageOrigin';

it.each([
  ['https://scale.example/authorize', 'scale.example'],
  ['https://scale.example?login_hint=name@mail.example', 'scale.example'],
  ['https://other.example/x@scale.example', 'other.example'],
  ['https://scale.example@other.example/', 'other.example'],
  ['http://127.0.0.1:4000/authorize', '127.0.0.1:4000'],
  ['about:blank', 'about:'],
])('shows %s as %s', (url, expectedHost) => {
  expect(parsePageOrigin(url).host).toBe(expectedHost);
});

it('does not call an http page secure', () => {
  expect(parsePageOrigin('http://scale.example').isSecure).toBe(false);
});
