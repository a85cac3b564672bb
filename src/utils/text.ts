/** Joins the parts that are present with a middle dot: "Van 07 · Dev Raman". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Keeps a short last word on the line of the word before it: "Van 07?". */
export function preventOrphan(text: string): string {
  return text.replace(/ (\S{1,4})$/, '\u00A0$1');
}

/** Like `joinDetails`, but a line breaks only between the parts, never inside "56 mph". */
export function joinFigures(...parts: string[]): string {
  return joinDetails(...parts.map(preventWrapping));
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0];
}

/** Returns the first character of the first and of the last word of `name`. */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = splitWords(name);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
