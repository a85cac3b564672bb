import { matchesSearch } from './search';

const TEXTS = ['Lena Kováč', 'BKTR 482', '+14165550112', null];

it.each(['', ' KOVAC ', 'bktr-482', '(416) 555'])('matches %j', (search) => {
  expect(matchesSearch(search, TEXTS)).toBe(true);
});

it('does not match across two texts', () => {
  expect(matchesSearch('kovac bktr', TEXTS)).toBe(false);
});
