import { MINUTE_MS, utcOffsetAt, wallTime, type Home } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { PillChoice } from '@/components/ui/pills';
import { useFormField } from '@/hooks/form-field';
import { useNow } from '@/hooks/now';
import { startOf, type HangDraft } from '@/lib/hang-draft';
import { describeCountdown, describeMoment, describeSpan } from '@/lib/hang-time';
import { StartPicker } from './start-picker';

const LEAD_MINUTES = [15, 30, 60, 120];
const SOON_MS = 10 * MINUTE_MS;
const PICKED = 'picked';

interface StartFieldProps {
  control: Control<HangDraft>;
  airport: Home['airport'];
}

export function StartField({ control, airport }: StartFieldProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [isPicking, setPicking] = useState(false);
  const { value, onChange, error } = useFormField({ control, name: 'startAt' });
  const isPicked = typeof value === 'string';
  const start = startOf(value, now);
  const offset = utcOffsetAt(airport.clock, start);
  const when = describeMoment(start, offset, now);
  const time = t('hangs.time.atAirport', { when, airport: airport.iata });
  const leadMs = start.getTime() - now.getTime();
  return (
    <>
      <PillChoice<number | typeof PICKED>
        label={t('hangs.form.start')}
        hint={isPicked ? `${time} · ${describeCountdown(start, now)}` : time}
        error={error ?? (leadMs <= 0 ? t('errors.problems.start_in_past') : undefined)}
        options={[
          ...LEAD_MINUTES.map((minutes) => ({ value: minutes, label: describeSpan(minutes) })),
          {
            value: PICKED,
            icon: 'clock',
            label: isPicked ? wallTime(start, offset).time : t('hangs.form.pickTime'),
          },
        ]}
        value={isPicked ? PICKED : value}
        onChange={(choice) => (choice === PICKED ? setPicking(true) : onChange(choice))}
      />
      {leadMs > 0 && leadMs < SOON_MS && <Banner tone="warning" message={t('hangs.form.soon')} />}
      {isPicking && (
        <StartPicker
          airport={airport}
          now={now}
          value={value}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
