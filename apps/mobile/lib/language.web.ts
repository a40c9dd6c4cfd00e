// expo-localization would also load number formats, which holds up the first screen.
export const preferredLanguages = (): string[] =>
  navigator.languages.map((tag) => tag.replace(/-.*/, ''));
