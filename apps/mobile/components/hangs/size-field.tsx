import { limits, smallestSize } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/flex';
import { Stepper } from '@/components/ui/stepper';
import { describeSize } from '@/lib/hang-words';
import { showToast } from '@/stores/toasts';
import { size as metrics } from '@/theme';
import { Seats } from './seats';

interface SizeFieldProps {
  size: number;
  taken: number;
  onChange(size: number): void;
}

/** The host's stepper, with the seats that it makes. */
export function SizeField({ size, taken, onChange }: SizeFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('hangs.form.size');
  const explainLimit = (end: 'min' | 'max'): void =>
    void showToast(
      end === 'min' && taken > limits.hang.size.min
        ? t('hangs.detail.belowHeadcount', { count: taken })
        : t('errors.problems.size_out_of_range'),
    );
  return (
    <Field label={label} hint={describeSize(size, taken)}>
      {/* Seats may wrap, and the stepper must stay under the thumb. */}
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <Stepper
          hideLabel
          label={label}
          value={size}
          min={smallestSize(taken)}
          max={limits.hang.size.max}
          onChange={onChange}
          onLimit={explainLimit}
        />
        <Row grow style={{ minHeight: metrics.control }}>
          <Seats large taken={taken} size={size} />
        </Row>
      </Row>
    </Field>
  );
}
