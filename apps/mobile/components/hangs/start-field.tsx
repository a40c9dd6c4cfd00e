import { MINUTE_MS } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { PillChoice, type Choice } from '@/components/ui/pills';
import { SelectBox } from '@/components/ui/select-box';
import { useFormField, type FormFieldProps } from '@/hooks/form-field';
import { startFromNow, type StartChoice, type StartRange } from '@/lib/hang-start';
import { describeCountdown, describeMoment, timeOnClock } from '@/lib/hang-time';
import { StartPicker } from './start-picker';

const SOON_MS = 10 * MINUTE_MS;
const OFFERED_LEAD_MINUTES = 15;

interface StartFieldProps {
  range: StartRange;
  /** One-tap choices, in minutes. */
  shortcuts: Choice<number>[];
  startFor(choice: StartChoice): Date;
}

export function StartField<Values extends FieldValues, Sent>({
  range,
  shortcuts,
  startFor,
  ...field
}: StartFieldProps & FormFieldProps<Values, Sent>): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const { value, onChange, error, focusRef } = useFormField(field);
  const { airportIata, clock, now, latest } = range;
  const start = startFor(value);
  const leadMs = start.getTime() - now.getTime();
  const problem = error ?? (leadMs <= 0 ? t('errors.problems.start_in_past') : undefined);
  const offered = startFromNow(OFFERED_LEAD_MINUTES, now);
  const when = describeMoment(start, clock, now);
  return (
    <Column>
      <PillChoice<number>
        fill
        hideLabel
        label={t('hangs.form.start')}
        options={shortcuts.filter((shortcut) => startFor(shortcut.value) <= latest)}
        value={value}
        onChange={(minutes) => onChange(minutes as typeof value)}
      />
      <SelectBox
        label={t('hangs.picker.title', { airport: airportIata })}
        icon="clock"
        valueText={problem ? when : `${when} · ${describeCountdown(start, now)}`}
        error={problem}
        focusRef={focusRef}
        onPress={() => setPicking(true)}
      />
      {problem ? (
        <Button
          compact
          variant="ink"
          label={t('hangs.form.startInstead', { time: timeOnClock(offered, clock) })}
          onPress={() => onChange(offered.toISOString())}
        />
      ) : (
        leadMs < SOON_MS && <Banner tone="warning" message={t('hangs.form.soon')} />
      )}
      {isPicking && (
        <StartPicker
          range={range}
          start={start}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Column>
  );
}
