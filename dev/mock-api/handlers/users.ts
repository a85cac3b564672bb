import { mockUsers } from '../data/users';
import { http } from '../http';
import { matchesFilter, matchesSearch } from '../search';

export const userHandlers = [
  http.get('/users', ({ query, response }) => {
    const items = mockUsers.value.filter(
      ({ name, email, role }) =>
        matchesSearch(query.get('search'), name, email) && matchesFilter(query.get('role'), role),
    );
    return response(200).json({ items, nextCursor: null });
  }),
];
