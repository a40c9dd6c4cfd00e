export const verification = {
  title: 'Verification',
  offline: 'This updates by itself once you’re connected.',
  capture: {
    title: 'Verify you’re crew',
    firstStep: 'Step 2 of 2 · Two photos',
    changeTitle: 'Confirm your change',
    check: 'Can you read the name and the airline? If not, retake it.',
    retake: 'Retake',
    preparing: 'Preparing the photo…',
    submit: 'Submit for review',
    sending: 'Sending {{percent}}%',
    progress: 'Upload',
    failed: 'Your photos weren’t sent',
    unconfirmed: 'Your photos may not have arrived',
    kept: 'They’re still on this phone. {{cause}}',
    lastReason: 'Why the last try was declined',
  },
  selfie: {
    title: 'Selfie with your badge',
    take: 'Take selfie',
    retake: 'Retake selfie',
    preview: 'Your selfie',
    shows: 'Your whole face and the front of the badge, in good light.',
    hides: 'No uniform needed. Keep other people out of the picture.',
  },
  badge: {
    title: 'Close-up of the badge',
    take: 'Take badge photo',
    retake: 'Retake badge photo',
    preview: 'Your badge',
    shows: 'Keep readable: photo, name, airline, crew role and expiry date.',
    hides: 'You may cover your staff number and any barcode.',
  },
  camera: {
    denied: {
      title: 'The camera is off for Crew Meetup',
      body: 'Allow it in your phone’s settings, then come back. It is used only for these two photos.',
    },
    unavailable: {
      title: 'The camera didn’t give a photo',
      body: 'Close other apps that use it, and try again.',
    },
    unreadable: { title: 'That photo couldn’t be read', body: 'Please retake it.' },
    openSettings: 'Open Settings',
  },
  privacy: {
    title: 'Your photos stay private',
    staff: 'Only our reviewers see them, never other members.',
    deleted: 'They are deleted {{days}} days after the decision.',
    airline: 'We never contact your airline.',
  },
  pending: {
    title: 'Pending review',
    application: {
      body: 'A person will check your badge. You can close the app: Home opens once you’re approved.',
      homeNote: 'Locked until you’re verified',
    },
    renewal: {
      body: 'A person will check your new badge. You stay verified while it waits.',
      homeNote: 'Open as usual',
    },
    stillWaiting:
      'The photos that you sent are pending review. New ones replace them and join the end of the queue.',
    sent: 'Photos sent',
    review: 'Staff review',
    reviewNote: 'In the order they arrive',
    home: 'Home, hangs and your base',
    replace: 'Send new photos instead',
  },
  wait: {
    title: 'Usual wait',
    short: 'A few minutes',
    minutes: 'About {{minutes}} minutes',
    hours_one: 'About {{count}} hour',
    hours_other: 'About {{count}} hours',
    days_one: 'About {{count}} day',
    days_other: 'About {{count}} days',
    late: 'Yours is taking longer than usual. You can write to',
  },
  limit: {
    last: 'You can send photos {{most}} times a day. This is your last try for now.',
    title: 'You can send photos {{most}} times a day',
    body: 'You’ve used them all. Your next try opens on {{when}}.',
  },
  unsent: {
    change: {
      title: 'Your change hasn’t been sent',
      body: 'Sending it locks Home until it is reviewed, and takes you out of your hangs.',
    },
    photos: { title: 'Your new photos haven’t been sent', body: 'They’re only on this phone.' },
    continue: 'Take the photos',
    discard: 'Discard',
  },
  renewal: {
    title: 'Renew your badge',
    send: 'Send new photos',
    asked: {
      title: 'Your badge expires soon',
      body: 'Send photos of your new one by the end of {{month}}. You stay verified while they wait.',
    },
    declined: {
      title: 'Your new badge wasn’t approved',
      body: 'See why, and send new photos by the end of {{month}} to stay verified.',
    },
    pending: {
      title: 'Your new badge is being reviewed',
      body: 'You stay verified while it waits.',
    },
  },
  revoked: {
    title: 'Your approval was revoked',
    body: 'Staff took it back, so Home is locked until new photos are approved.',
  },
  lapsed: {
    title: 'Your badge has expired',
    body: 'Send photos of your current one, and Home opens again once it is approved.',
  },
  rejected: {
    title: 'We couldn’t verify you yet',
    body: 'Here is what the reviewer said. You can send new photos.',
    reason: 'Reason',
    resubmit: 'Resubmit',
    restore: 'Go back to my approved profile',
    restored: 'You’re back on your approved profile.',
  },
  expired: {
    title: 'Your photos expired',
    body: 'They were deleted before anyone could review them. Sorry about that. Please send new ones.',
  },
  links: {
    profile: 'Your profile',
    safety: 'Safety',
    settings: 'Settings',
  },
  reasons: {
    unreadable: {
      title: 'Badge unreadable',
      advice: 'Lay it flat in good light, out of its holder, and tilt it until the glare is gone.',
    },
    face_hidden: {
      title: 'Face or badge missing from the selfie',
      advice: 'Hold the badge beside your face, with both fully in the picture.',
    },
    face_mismatch: {
      title: 'Face doesn’t match the badge',
      advice: 'Use your own badge, and face the camera without a hat or sunglasses.',
    },
    profile_mismatch: {
      title: 'Profile doesn’t match the badge',
      advice: 'Check the name, airline and role in your profile before you resubmit.',
    },
    expired: { title: 'Badge expired', advice: 'Use a badge that is valid today.' },
    not_crew: {
      title: 'Not a crew badge',
      advice: 'Use the ID from your airline that shows you are a pilot or cabin crew.',
    },
    not_original: {
      title: 'Photo is a copy or edited',
      advice: 'Photograph the badge itself, not a screen or a printout.',
    },
  },
} as const;
