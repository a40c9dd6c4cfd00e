// Writes the Unicons that the app uses to components/ui/icons.generated.ts, so that the bundle
// doesn't carry the whole set. To add one, name it here and run `npm run icons`.
import { writeFile } from 'node:fs/promises';
import { icons as unicons } from '@iconify-json/uil';
import { getIconData } from '@iconify/utils';

/** Our name, and the icon's name in Unicons. */
const ICONS = {
  home: 'estate',
  base: 'comments-alt',
  calendar: 'calendar-alt',
  settings: 'setting',
  coffee: 'coffee',
  food: 'utensils',
  workout: 'dumbbell',
  explore: 'compass',
  nightlife: 'glass-martini-alt',
  other: 'smile',
  tip: 'lightbulb-alt',
  question: 'question-circle',
  tripReport: 'postcard',
  comment: 'comment-alt-lines',
  send: 'message',
  back: 'angle-left-b',
  forward: 'arrow-right',
  chevronLeft: 'angle-left-b',
  chevronRight: 'angle-right-b',
  chevronDown: 'angle-down',
  chevronUp: 'angle-up',
  close: 'times',
  check: 'check',
  plus: 'plus',
  minus: 'minus',
  more: 'ellipsis-h',
  search: 'search',
  edit: 'pen',
  trash: 'trash-alt',
  refresh: 'sync',
  external: 'external-link-alt',
  filter: 'sliders-v-alt',
  checkCircle: 'check-circle',
  closeCircle: 'times-circle',
  plusCircle: 'plus-circle',
  info: 'info-circle',
  warning: 'exclamation-triangle',
  alert: 'exclamation-circle',
  offline: 'wifi-slash',
  camera: 'camera',
  image: 'image',
  upload: 'cloud-upload',
  rotate: 'redo',
  zoomIn: 'search-plus',
  zoomOut: 'search-minus',
  undo: 'corner-up-left',
  history: 'history',
  keyboard: 'keyboard',
  inbox: 'inbox',
  eye: 'eye',
  eyeSlash: 'eye-slash',
  shield: 'shield',
  shieldCheck: 'shield-check',
  ban: 'ban',
  lock: 'lock',
  bell: 'bell',
  plane: 'plane',
  planeDeparture: 'plane-departure',
  clock: 'clock',
  hourglass: 'hourglass',
  mapMarker: 'map-marker',
  mapMarkerSlash: 'map-marker-slash',
  globe: 'globe',
  user: 'user',
  users: 'users-alt',
  userCheck: 'user-check',
  userMinus: 'user-minus',
  badge: 'user-square',
  women: 'venus',
  signOut: 'signout',
  mail: 'envelope',
  phone: 'mobile-android',
  card: 'credit-card',
  star: 'star',
  flask: 'flask',
  share: 'share-alt',
  copy: 'copy',
  link: 'link',
  download: 'import',
  arrowDown: 'arrow-down',
  note: 'notes',
  document: 'file-alt',
  sun: 'sun',
  moon: 'moon',
  devices: 'laptop',
  bellSlash: 'bell-slash',
  userPlus: 'user-plus',
  ticket: 'ticket',
  briefcase: 'briefcase-alt',
};

/** Drawn here in the same style, because the set lacks them. */
const OWN_ICONS = {
  flag: 'M5 2a1 1 0 0 0-1 1v18a1 1 0 0 0 2 0v-6h13a1 1 0 0 0 .83-1.55L16.87 9l2.96-4.45A1 1 0 0 0 19 3H6a1 1 0 0 0-1-1m1 3h11.13l-2.3 3.45a1 1 0 0 0 0 1.1l2.3 3.45H6Z',
};

function outlineOf(name) {
  const path = getIconData(unicons, name)?.body.match(/^<path fill="currentColor" d="([^"]+)"\/>$/);
  if (!path) throw new Error(`Unicons has no single-path icon named "${name}".`);
  return path[1];
}

const outlines = Object.fromEntries(
  Object.entries(ICONS).map(([ours, theirs]) => [ours, outlineOf(theirs)]),
);

await writeFile(
  new URL('../components/ui/icons.generated.ts', import.meta.url),
  `// Written by scripts/extract-icons.mjs. Unicons are by Iconscout, under the Apache 2.0 licence.
export const iconOutlines = ${JSON.stringify({ ...outlines, ...OWN_ICONS }, null, 2)};
`,
);
