export const safety = {
  title: 'Safety guide',
  headline: 'Meeting in person',
  intro:
    'A badge shows where someone works, not who they are. Meet crew as you would any stranger.',
  emergency: {
    title: 'In danger now?',
    body: 'Call the local emergency number, then your captain or duty line. Reports here aren’t answered at once.',
  },
  sections: { before: 'Before you go', during: 'While you’re out', after: 'If something is wrong' },
  tips: {
    publicPlace: { title: 'Meet somewhere public', body: 'Never a hotel room or someone’s home.' },
    keepPrivate: {
      title: 'Keep your hotel to yourself',
      body: 'Your room, pickup time and flight too.',
    },
    tellCrew: {
      title: 'Tell one of your own crew',
      body: '“Share my plan” sends the time and area.',
    },
    ownWay: { title: 'Make your own way', body: 'Carry a charged phone and the fare back.' },
    drinks: {
      title: 'Watch your drink',
      body: 'Jet lag makes it hit harder, and rest rules still apply.',
    },
    belongings: {
      title: 'Leave the uniform behind',
      body: 'Never lend your ID or carry things for others.',
    },
    leave: { title: 'Leave whenever you want', body: 'You owe nobody a reason.' },
    report: {
      title: 'Report and block',
      body: 'Tap their name, or look under Past in My Hangs. They aren’t told.',
    },
  },
  report: {
    titles: {
      user: 'Report this person',
      hang: 'Report this hang',
      message: 'Report this message',
      post: 'Report this post',
      comment: 'Report this comment',
    },
    intro: 'Only staff read it, and your name isn’t shown.',
    reason: 'What’s wrong?',
    reasons: {
      harassment: 'Harassment',
      fake: 'Fake or not crew',
      unsafe: 'Feels unsafe',
      spam: 'Spam',
      other: 'Something else',
    },
    note: 'What happened? (optional)',
    emergency: 'If anyone is in danger now, call the local emergency number first.',
    send: 'Send report',
    sent: 'Report sent. Thank you for looking out for crew.',
  },
} as const;
