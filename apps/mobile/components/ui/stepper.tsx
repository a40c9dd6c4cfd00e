import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Card } from './card';
import { Field, type FieldLabels } from './field';
import { Row } from './flex';
import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperProps extends FieldLabels {
  value: number;
  min: number;
  max: number;
  /** Both buttons look disabled, and still call `onChange`, which can say why. */
  unavailable?: boolean;
  onChange: (value: number) => void;
  /** Called in place of `onChange` for a step past either end, to say why it stops there. */
  onLimit?: (end: 'min' | 'max') => void;
}

export function Stepper({
  value,
  min,
  max,
  unavailable,
  onChange,
  onLimit,
  ...labels
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { label } = labels;
  return (
    <Field {...labels} hideLabel>
      <Card role="group" aria-label={label} style={styles.stepper}>
        {!labels.hideLabel && (
          <Text preset="strong" style={styles.label}>
            {label}
          </Text>
        )}
        <Row gap="xs">
          <IconButton
            icon="minus"
            label={t('common.decrease', { label })}
            unavailable={unavailable || value <= min}
            onPress={() => (value <= min ? onLimit?.('min') : onChange(value - 1))}
          />
          <Text preset="figure" center aria-live="polite" style={styles.value}>
            {value}
          </Text>
          <IconButton
            icon="plus"
            variant="filled"
            label={t('common.increase', { label })}
            unavailable={unavailable || value >= max}
            onPress={() => (value >= max ? onLimit?.('max') : onChange(value + 1))}
          />
        </Row>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
  value: { minWidth: 44 },
});
