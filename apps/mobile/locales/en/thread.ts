export const thread = {
  title: 'Thread',
  empty: 'No messages yet',
  emptyHint: 'Say hello, or how to spot you. Only people in this hang can read it.',
  outsider: 'Only for people in this hang',
  toHang: 'See the hang',
  message: 'Message',
  send: 'Send',
  sending: 'Sending…',
  reconnecting: 'Reconnecting…',
  notConnected: 'Still reconnecting. Your message stays here until you can send it.',
  readOnly: {
    cancelled: 'This hang was cancelled, so its thread is read-only.',
    ended: 'This hang has ended, so its thread is read-only.',
  },
  lines: {
    resized: 'The host changed the group size to {{size}}',
    area_changed: 'The host changed the meeting area',
    note_changed: 'The host changed the note',
    cancelled: 'The hang was cancelled',
  },
  spoken: '{{name}}: {{body}}',
  report: 'Report message',
} as const;
