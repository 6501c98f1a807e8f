import { parseApiUrl } from './parse-api-url.ts';

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each([undefined, '', 'api.example.com', 'ftp://example.com', 'https://example.com/v1'])(
  'rejects %p and names the variable',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
