import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles, size, space } from '@/theme';
import { Field, type FieldLabels } from './field';
import { Row } from './flex';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

interface PillProps extends Omit<TappableProps, 'children' | 'role'> {
  label: string;
  icon?: IconName;
  selected: boolean;
  /** A chosen checkbox is lime with a tick, and a chosen radio is ink. */
  role?: 'checkbox' | 'radio';
}

const SELECTED_TEXT = { checkbox: 'onLime', radio: 'onFill' } as const;

export function Pill({
  label,
  icon,
  selected,
  role = 'checkbox',
  style,
  ...rest
}: PillProps): ReactNode {
  const styles = useStyles();
  const color = selected ? SELECTED_TEXT[role] : 'ink';
  const shownIcon = selected && role === 'checkbox' ? 'check' : icon;
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      haptic="choice"
      {...rest}
      style={[
        styles.pill,
        selected && styles[role],
        (rest.disabled || rest.unavailable) && styles.inactive,
        style,
      ]}
    >
      {shownIcon && <Icon name={shownIcon} size={18} color={color} />}
      <Text preset="label" color={color} center style={styles.label}>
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

export interface PillChoiceProps<T> extends FieldLabels, Pick<TappableProps, 'decides'> {
  options: readonly Choice<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
  /** Stretches the pills to fill each line. */
  fill?: boolean;
  groupStyle?: StyleProp<ViewStyle>;
}

/** One choice out of a few. */
export function PillChoice<T extends string | number | boolean>({
  options,
  value,
  onChange,
  decides,
  fill,
  groupStyle,
  ...labels
}: PillChoiceProps<T>): ReactNode {
  const styles = useStyles();
  return (
    <Field {...labels}>
      <Row wrap role="radiogroup" aria-label={labels.label} style={groupStyle}>
        {options.map(({ value: option, ...pill }) => (
          <Pill
            key={String(option)}
            role="radio"
            {...pill}
            decides={decides}
            selected={option === value}
            style={fill && styles.fill}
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
    borderRadius: size.touch / 2,
    backgroundColor: colors.inset,
  },
  checkbox: { backgroundColor: colors.lime },
  radio: { backgroundColor: colors.ink },
  inactive: { opacity: 0.5 },
  fill: { flexGrow: 1 },
  label: { flexShrink: 1 },
}));
