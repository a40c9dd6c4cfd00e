export const notices = {
  verification_approved: 'You’re verified. Welcome aboard!',
  verification_rejected: 'Your verification needs another try.',
  verification_expired: 'Your photos expired before a review. Please send new ones.',
  hang_cancelled: '“{{title}}” was cancelled.',
  hang_removed: 'The host removed you from “{{title}}”.',
  hang_changed: 'The details of “{{title}}” changed.',
  spot_open: 'A spot opened in “{{title}}”.',
  untitled: 'Your hang',
  view: 'View',
} as const;
