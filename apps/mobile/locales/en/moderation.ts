export const moderation = {
  reports: {
    title: 'Reports',
    open: '{{count}} open',
    emptyTitle: 'No open reports',
    emptyBody: 'New ones appear here by themselves, unsafe ones first.',
    targets: { user: 'Person', hang: 'Hang', message: 'Message', post: 'Post', comment: 'Comment' },
    count_one: '1 report',
    count_other: '{{count}} reports',
    more: 'And {{count}} more',
    by: 'By {{name}}',
    suspended: 'Suspended',
    deleted: 'Removed when its author deleted their account.',
    own: 'This is about you, so another moderator has to handle it.',
    actions: { dismiss: 'Dismiss', hide: 'Hide', suspend: 'Suspend' },
    done: {
      dismiss: 'Dismissed.',
      hide: 'Hidden from members.',
      suspend: '{{name}} is suspended.',
    },
    confirm: {
      dismiss: {
        title: 'Dismiss the reports?',
        body: 'Nothing changes for the member. The reports leave the queue and can’t be reopened.',
      },
      hide: {
        title: 'Hide it from members?',
        body: 'Nobody will see it again, and a hidden hang is cancelled. This can’t be undone.',
      },
      suspend: {
        title: 'Suspend {{name}}?',
        body: 'They are shut out at once, what they wrote is hidden, and their upcoming hangs are cancelled. You can lift it under Suspensions.',
      },
    },
  },
  suspensions: {
    title: 'Suspensions',
    emptyTitle: 'Nobody is suspended',
    emptyBody: 'Accounts that you suspend from a report are listed here.',
    unnamed: 'No profile',
    since: 'Suspended {{when}}',
    lift: 'Lift',
    liftName: 'Lift the suspension of {{name}}',
    confirmTitle: 'Let {{name}} back in?',
    confirmBody:
      'They can use the app again, and what they wrote is shown again. Cancelled hangs stay cancelled.',
    confirm: 'Lift suspension',
    done: 'The suspension of {{name}} is lifted.',
  },
  founding: {
    title: 'Founding cap',
    sold: '{{sold}} of {{cap}} sold',
    cap: 'Cap',
    hint: 'The plan is offered while fewer than this are sold. Lowering it takes nobody’s membership away, and 0 closes the plan.',
    saved: 'The cap is saved.',
  },
} as const;
