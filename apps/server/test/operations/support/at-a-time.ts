import pLimit from 'p-limit';

export function atATime(count, items, run) {
  const limit = pLimit(count);
  return Promise.all(items.map((item) => limit(run, item)));
}
