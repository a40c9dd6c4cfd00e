export const safety = {
  title: 'Safety guide',
  headline: 'Meeting in person',
  intro:
    'A reviewer has checked every member’s badge. That shows where someone works, not who they are, so meet them as you would any stranger.',
  emergency: {
    title: 'In danger now?',
    body: 'Call the local emergency number, then your captain or your airline’s duty line. Reports in this app aren’t answered straight away.',
  },
  sections: { before: 'Before you go', during: 'While you’re out', after: 'If something is wrong' },
  tips: {
    publicPlace: {
      title: 'Meet somewhere public',
      body: 'A café, a terminal, a busy street. Never a hotel room or someone’s home.',
    },
    keepPrivate: {
      title: 'Keep your hotel and roster to yourself',
      body: 'Don’t share your hotel, room number, pickup time or flight, in the thread or in person.',
    },
    tellCrew: {
      title: 'Tell one of your own crew',
      body: 'Say where you’re going and when you’ll be back. Look up the local emergency number, and charge your phone.',
    },
    ownWay: {
      title: 'Make your own way there and back',
      body: 'Use a licensed taxi or public transport, and carry enough money to leave whenever you like.',
    },
    drinks: {
      title: 'Watch your drink and your limits',
      body: 'Jet lag makes alcohol hit harder. Your airline’s rules on drinking and rest before duty still apply.',
    },
    belongings: {
      title: 'Leave your uniform and badge behind',
      body: 'Outside the airport they mark you as a visitor. Never lend your ID or carry anything for someone else.',
    },
    leave: {
      title: 'Leave whenever you want',
      body: 'You owe nobody a reason. You can leave a hang, or go invisible on Home, at any time.',
    },
    report: {
      title: 'Report and block',
      body: 'Tap someone’s name to report or block them. Hangs, messages, posts and comments can be reported too. Nobody is told who did it.',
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
