/** `privacy` and `deletion` say what docs/privacy.md does. Change them together. */
export const policies = {
  rules: {
    title: 'House rules',
    headline: 'Look after each other',
    intro: 'Breaking these gets content hidden or the account suspended. Staff read every report.',
    points: {
      crew: {
        title: 'Be who your badge says',
        body: 'One account, your own badge, 18 or older. Never pose as staff or as an airline.',
      },
      respect: {
        title: 'No means no',
        body: 'No harassment, threats, hate or sexual content. This isn’t a dating app.',
      },
      private: {
        title: 'Keep others’ whereabouts private',
        body: 'Never pass on who is where, or anyone’s hotel, room, roster or photo.',
      },
      lawful: {
        title: 'Nothing illegal, nothing for sale',
        body: 'No drugs, carrying things for others, paid company, scams or spam.',
      },
      children: {
        title: 'Child safety',
        body: 'Child sexual abuse and exploitation are banned in any form. We remove it, suspend the account and tell the authorities. Report it in the app or write to us.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    headline: 'What we know, and who sees it',
    intro: 'No ads, no tracking, and nothing goes to any airline.',
    points: {
      location: {
        title: 'Your position stays on your phone',
        body: 'Only an airport’s code is sent, and only while the app is open. We keep it while you’re visible there, up to 90 minutes after the last check. While you’re invisible we don’t store it, though a hang that you’re in is stored with its airport.',
      },
      members: {
        title: 'What crew see',
        body: 'Your first name, airline, role and base, and what you write. Never your full name, age, gender or contact.',
      },
      staff: {
        title: 'What staff see',
        body: 'Your full name, birth date, gender and badge photos, and whatever is reported. Photos are encrypted, each look is logged, and they are deleted 30 days after the decision. Whoever runs the service can read all that it stores.',
      },
      kept: {
        title: 'How long it’s kept',
        body: 'Messages for 30 days after a hang ends, and notices for 30 days. Your contact, profile and hangs until you delete the account. Posts and comments until you delete them. Which of them you were shown for 31 days, so that you can report them. Reports and staff actions stay.',
      },
      mail: {
        title: 'Emails, texts and crash reports',
        body: 'We send sign-in codes, and notices that never name a place or a person. A crash report goes to Bugsnag with the kind of error and device, and nothing about you.',
      },
      control: {
        title: 'You’re in control',
        body: 'Go invisible at any time. In Settings you can download your data, turn emails off or delete the account.',
      },
    },
  },
  deletion: {
    title: 'Deleting an account',
    headline: 'Leave whenever you like',
    intro:
      'It works in the app and on this site, whether or not you’re verified, and takes effect at once.',
    points: {
      how: {
        title: 'How to do it',
        body: 'Sign in, open Settings, choose Delete account and type DELETE.',
      },
      removed: {
        title: 'What goes',
        body: 'Your contact, profile, badge photos, presence and seats. Hangs of yours that haven’t ended are cancelled.',
      },
      stays: {
        title: 'What stays',
        body: 'Posts, comments and messages, under “Former member”: delete posts and comments first if you want them gone. Open reports about you, until they are resolved. And scrambled forms of your address, name and birth date: for 30 days, and for as long as a suspension, a report, a block or a revoked badge applies, so that signing up again sheds none.',
      },
      billing: {
        title: 'Cancel your membership too',
        body: 'Your app store goes on billing until you cancel there.',
      },
    },
  },
} as const;
