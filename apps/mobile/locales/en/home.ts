export const home = {
  youAreAt: 'You’re at',
  localTime: 'Local time',
  place: {
    checking: 'Finding your airport…',
    not_asked: {
      title: 'See who’s at your airport',
      body: 'Your phone works out which airport you’re in. Your exact location never leaves it.',
      action: 'Allow location',
    },
    denied: {
      title: 'Location is off',
      body: 'Crew Meetup needs it to tell which airport you’re in. Your exact location never leaves your phone.',
      action: 'Open Settings',
    },
    unsure: {
      title: 'Can’t tell yet',
      body: 'Your phone’s position is too rough to name an airport. Turning on Wi-Fi and Precise Location helps. We’ll keep trying.',
      action: 'Check again',
    },
    away: {
      title: 'You’re not at an airport',
      body: 'Crew and hangs show up here when you are. Hangs that you’re already in work from anywhere.',
      action: 'Check again',
    },
    browserSettings: 'Allow location for this site from the icon in your browser’s address bar.',
    myHangs: 'Go to My Hangs',
  },
  visibility: {
    question: 'Let crew at your airport see you?',
    explanation:
      'They see your first name, airline, role and base, never your exact location. You can host and join either way.',
    show: 'Be visible',
    hide: 'Stay invisible',
    switch: 'Visible to crew',
    on: 'Crew at your airport can see you',
    off: 'You’re invisible. You can still join',
    queued: 'Others may see you until you’re back online',
  },
  crew: {
    heading: 'Crew here',
    count: '{{count}} crew here',
    title: 'Crew at {{airport}}',
    seeAll: 'See all',
    none: 'No crew visible here right now',
    noneHint: 'They appear by themselves as they arrive.',
    offline: 'Who’s here shows once you’re back online.',
    failed: 'Who’s here didn’t load.',
    loading: 'Looking for crew…',
    roleAndBase: '{{role}} · {{base}}',
  },
  hangs: {
    heading: 'Hangs',
    hint: 'Join before you leave the airport',
    none: 'No hangs here yet',
    noneHint: 'Pick a spot for a coffee, and crew here can join you with one tap.',
    hostFirst: 'Host the first one',
  },
} as const;
