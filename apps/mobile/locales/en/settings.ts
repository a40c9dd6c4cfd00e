export const settings = {
  title: 'Settings',
  deleteAccount: 'Delete account',
  editProfile: 'Edit profile',
  statuses: {
    unverified: 'Not verified yet',
    pending: 'In review',
    verified: 'Verified crew',
    rejected: 'Needs another try',
    suspended: 'Suspended',
  },
  sections: {
    privacy: 'Privacy and safety',
    account: 'Account',
    app: 'The app',
    data: 'Your data and devices',
  },
  staff: { title: 'Staff console', body: 'Verifications, reports and the Founding cap' },
  signOut: {
    title: 'Sign out?',
    body: 'Drafts and saved lists are removed from this phone. You’ll need a new code to sign in.',
    hiding:
      'Crew may still see you. Keep the app open with a signal: it hides you even after you sign out.',
    offline:
      'You’re offline, so crew may see you at the airport for up to {{minutes}} minutes more.',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    independent: {
      title: 'Independent of every airline',
      body: 'None owns, runs or endorses it.',
    },
    adults: {
      title: 'For verified adults',
      body: '18 or older, with a badge that a person has checked.',
    },
    location: {
      title: 'Your position stays on your phone',
      body: 'Only the airport’s code is sent.',
    },
    credits: 'Data and credits',
    changed: 'The airport and airline data was filtered and corrected.',
    uses: {
      airports: 'Airport names, positions and time zones',
      cities: 'Cities, airline codes and names',
      runways: 'Airport centres and sizes',
      airlines: 'Airline codes and names',
      positions: 'Some positions and time zones',
      countries: 'Calling codes and country names',
      icons: 'Icons',
      fonts: 'Typefaces',
    },
    licence: 'Read the CC BY 4.0 licence',
  },
} as const;
