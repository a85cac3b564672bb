import deburr from 'lodash/deburr';

/** Ignores case, accents, spaces and separators: "bktr-482" matches "BKTR 482". */
export function normalizeSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[\s().-]/g, '');
}

/** An empty `search` matches everything. */
export function matchesSearch(search: string, texts: (string | null | undefined)[]): boolean {
  const term = normalizeSearchText(search);
  return term === '' || texts.some((text) => text && normalizeSearchText(text).includes(term));
}
