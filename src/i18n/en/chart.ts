export const chart = {
  prompt: 'Select a bar for its value',
} as const;
