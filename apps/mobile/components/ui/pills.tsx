import type { ReactNode } from 'react';
import { makeStyles, radius, size, space } from '@/theme';
import { Field, type FieldLabels } from './field';
import { Row } from './flex';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

interface PillProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  selected: boolean;
}

/** On its own, a pill is a checkbox. */
export function Pill({ label, icon, selected, style, ...rest }: PillProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'accent' : 'muted';
  return (
    <Tappable
      role="checkbox"
      aria-checked={selected}
      {...rest}
      style={[
        styles.pill,
        selected && styles.selected,
        (rest.disabled || rest.unavailable) && styles.inactive,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text preset="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

export interface Choice<T> {
  value: T;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

interface PillChoiceProps<T> extends FieldLabels {
  options: readonly Choice<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
}

/** One choice out of a few. */
export function PillChoice<T extends string | number | boolean>({
  options,
  value,
  onChange,
  ...labels
}: PillChoiceProps<T>): ReactNode {
  return (
    <Field {...labels}>
      <Row wrap role="radiogroup" aria-label={labels.label}>
        {options.map(({ value: option, ...pill }) => (
          <Pill
            key={String(option)}
            role="radio"
            {...pill}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  inactive: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
