export const safety = {
  report: {
    titles: {
      user: 'Report this person',
      hang: 'Report this hang',
      message: 'Report this message',
      post: 'Report this post',
      comment: 'Report this comment',
    },
    intro: 'Staff read every report. Nobody is told who sent it.',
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
