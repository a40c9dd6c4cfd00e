import type { Message, MessageKind } from '@crew-meetup/shared';
import { describeDate, steadyClock, timeOnClock } from './hang-time';
import { t } from './i18n';

export type LineKind = Exclude<MessageKind, 'text'>;

/** The dates are given only when they differ. Each time is on the clock that held at it. */
function describeMove({ from, to }: NonNullable<Message['move']>): string {
  const read = ({ startAt, utcOffsetMinutes }: typeof from): { day: string; time: string } => {
    const [at, clock] = [new Date(startAt), steadyClock(utcOffsetMinutes)];
    return { day: describeDate(at, clock), time: timeOnClock(at, clock) };
  };
  const [before, after] = [read(from), read(to)];
  const show = (start: typeof before): string =>
    before.day === after.day ? start.time : t('hangs.time.at', start);
  return t('thread.lines.movedBetween', { from: show(before), to: show(after) });
}

export function describeLine(line: Message, kind: LineKind, ownId: string): string {
  const { body, move, author, userId } = line;
  if (move) return describeMove(move);
  if (kind === 'joined' || kind === 'left') {
    return userId === ownId
      ? t(`thread.lines.own.${kind}`)
      : t(`thread.lines.${kind}`, { name: author?.firstName ?? t('people.formerMember') });
  }
  const givesNewText = (kind === 'area_changed' || kind === 'title_changed') && body !== '';
  return t(givesNewText ? `thread.lines.to.${kind}` : `thread.lines.${kind}`, { body });
}
