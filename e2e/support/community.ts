/** The input of `createPost`. */
export const aTip = (changes = {}) => ({
  body: {
    type: 'tip' as const,
    title: 'Quiet room in T5',
    body: 'Past gate A7, on the left.',
    ...changes,
  },
});
