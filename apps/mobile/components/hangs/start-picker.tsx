import { startSlots, utcOffsetAt, type StartSlot } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Wheel } from '@/components/ui/wheel';
import { hourKeyOf, nearestSlot, startWheels, type StartRange } from '@/lib/hang-start';
import { describeCountdown, describeDay } from '@/lib/hang-time';

interface StartPickerProps {
  range: StartRange;
  start: Date;
  onChange(startAt: string): void;
  onClose(): void;
}

/** Day, hour and minute on the airport's clocks. The system's picker only knows the phone's zone. */
export function StartPicker({ range, start, onChange, onClose }: StartPickerProps): ReactNode {
  const { t } = useTranslation();
  const { airportIata, clock, now, latest } = range;
  const [turnedTo, setTurnedTo] = useState(start);
  const slots = startSlots(clock, now, latest);
  const chosen = nearestSlot(slots, turnedTo);
  if (!chosen) return null;

  const { days, hours, minutes } = startWheels(slots, chosen);
  const hourOf = ({ time }: StartSlot): string => time.slice(0, 2);
  const labelOfHour = (slot: StartSlot): string =>
    hours.find((other) => hourOf(other) === hourOf(slot)) === slot
      ? hourOf(slot)
      : t('hangs.picker.repeatedHour', { hour: hourOf(slot) });
  const wheel = (
    name: 'day' | 'hour' | 'minute',
    rows: StartSlot[],
    keyOf: (slot: StartSlot) => string,
    labelOf = keyOf,
  ): ReactNode => (
    <Wheel
      label={t(`hangs.picker.${name}`)}
      options={rows.map((slot) => ({ value: keyOf(slot), label: labelOf(slot) }))}
      value={keyOf(chosen)}
      onChange={(key) => setTurnedTo((rows.find((slot) => keyOf(slot) === key) ?? chosen).at)}
      style={styles[name]}
    />
  );

  return (
    <Sheet
      open
      title={t('hangs.picker.title', { airport: airportIata })}
      onClose={onClose}
      footer={
        <Button
          label={t('hangs.picker.confirm', { time: chosen.time })}
          onPress={() => {
            onChange(chosen.at.toISOString());
            onClose();
          }}
        />
      }
    >
      <Row>
        {wheel(
          'day',
          days,
          ({ date }) => date,
          ({ at }) => describeDay(at, clock, now),
        )}
        {wheel('hour', hours, hourKeyOf, labelOfHour)}
        {wheel('minute', minutes, ({ time }) => time.slice(3))}
      </Row>
      <Text preset="detail" color="muted" center>
        {t(
          chosen.utcOffsetMinutes === utcOffsetAt(clock, now)
            ? 'hangs.picker.countdown'
            : 'hangs.picker.afterClockChange',
          { countdown: describeCountdown(chosen.at, now) },
        )}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ day: { flex: 5 }, hour: { flex: 3 }, minute: { flex: 3 } });
