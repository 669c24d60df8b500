import { extractCode } from '../extractCode';

it.each([
  ['123', '123'],
  ['123 456', '123456'],
  ['Code: 123-456\n', '123456'],
  ['9999991', '1'],
  ['999999123 456', '123456'],
])('reads %j as %s', (inputText, expectedCode) => {
  expect(extractCode(inputText)).toBe(expectedCode);
});
