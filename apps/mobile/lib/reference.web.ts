// A static import from two screens would move a list into the chunk that every page loads first.
export const reference: typeof import('./reference').reference = {
  airports: () => import('@crew-meetup/shared/airports'),
  airlines: () => import('@crew-meetup/shared/airlines'),
  countries: () => import('@crew-meetup/shared/countries'),
};
