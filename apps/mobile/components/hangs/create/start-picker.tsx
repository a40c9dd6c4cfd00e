import { startSlots, type Home, type StartSlot } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { Pill } from '@/components/ui/pills';
import { SectionHeading } from '@/components/ui/section-heading';
import { Sheet } from '@/components/ui/sheet';
import { describeDay } from '@/lib/hang-time';

interface StartPickerProps {
  airport: Home['airport'];
  now: Date;
  value: number | string;
  onChange(startAt: string): void;
  onClose(): void;
}

/** The next 24 hours on the airport's clocks. The system's picker only knows the phone's zone. */
export function StartPicker({
  airport,
  now,
  value,
  onChange,
  onClose,
}: StartPickerProps): ReactNode {
  const { t } = useTranslation();
  const slots = startSlots(airport.clock, now);
  const days = new Map<string, StartSlot[]>();
  for (const slot of slots) {
    const day = describeDay(slot.at, slot.utcOffsetMinutes, now);
    const hasChanged = slot.utcOffsetMinutes !== slots[0]?.utcOffsetMinutes;
    const heading = hasChanged ? t('hangs.form.afterClockChange', { day }) : day;
    days.set(heading, [...(days.get(heading) ?? []), slot]);
  }
  return (
    <Sheet
      open
      tall
      title={t('hangs.form.pickerTitle', { airport: airport.iata })}
      onClose={onClose}
    >
      {[...days].map(([heading, times]) => (
        <Column key={heading} gap="sm">
          <SectionHeading title={heading} />
          <Row wrap role="radiogroup" aria-label={heading}>
            {/* Blanks before the first time keep each hour on a row of its own. */}
            {Array.from({ length: Number(times[0]?.time.slice(3)) / 15 }, (_, blank) => (
              <View key={blank} style={styles.slot} />
            ))}
            {times.map(({ at, time }) => (
              <Pill
                key={at.getTime()}
                role="radio"
                label={time}
                selected={at.toISOString() === value}
                style={styles.slot}
                onPress={() => {
                  onChange(at.toISOString());
                  onClose();
                }}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ slot: { minWidth: '22.5%', paddingHorizontal: 8 } });
