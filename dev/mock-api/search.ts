/** True if the query parameter `filter` is absent or equals `value`. */
export function matchesFilter(filter: string | null, value: string | boolean | null): boolean {
  return filter === null || filter === String(value);
}

export function matchesSearch(search: string | null, ...texts: (string | null)[]): boolean {
  return texts
    .join(' ')
    .toLowerCase()
    .includes(search?.toLowerCase() ?? '');
}
