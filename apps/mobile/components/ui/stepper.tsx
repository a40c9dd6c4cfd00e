import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, space } from '@/theme';
import { Field, useFieldBoxStyles, type FieldLabels } from './field';
import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperProps extends FieldLabels {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Called in place of `onChange` for a step past either end, to say why it stops there. */
  onLimit?: (end: 'min' | 'max') => void;
}

export function Stepper({
  value,
  min,
  max,
  onChange,
  onLimit,
  ...labels
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { box } = useFieldBoxStyles();
  const { label } = labels;
  return (
    <Field {...labels}>
      <View role="group" aria-label={label} style={[box, styles.stepper]}>
        <IconButton
          icon="minus"
          color="accent"
          label={t('common.decrease', { label })}
          unavailable={value <= min}
          onPress={() => (value <= min ? onLimit?.('min') : onChange(value - 1))}
        />
        <Text preset="figure" center aria-live="polite" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="plus"
          color="accent"
          label={t('common.increase', { label })}
          unavailable={value >= max}
          onPress={() => (value >= max ? onLimit?.('max') : onChange(value + 1))}
        />
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: { alignSelf: 'flex-start', gap: space.xs, paddingHorizontal: space.xs },
  value: {
    minWidth: 52,
    paddingHorizontal: space.sm,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
}));
