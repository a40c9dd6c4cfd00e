export const aHome = (changes = {}) => ({
  airport: {
    iata: 'LHR',
    name: 'London Heathrow Airport',
    city: 'London',
    clock: { utcOffsetMinutes: 0, change: null },
  },
  crewCount: 0,
  crew: [],
  crewCursor: null,
  hangs: [],
  hangsCursor: null,
  hostingCount: 0,
  ...changes,
});

export const homeReplies = {
  getHome: aHome(),
};
