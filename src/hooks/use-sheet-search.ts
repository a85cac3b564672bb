import { useState } from 'react';

import { useDebouncedValue } from './use-debounced-value';

/** The search text of a picker that searches on the server. `closeSheet` also clears it. */
export function useSheetSearch(onClose: () => void) {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());

  function closeSheet() {
    setText('');
    onClose();
  }

  return { search, searchInput: { text, onChangeText: setText }, closeSheet };
}
