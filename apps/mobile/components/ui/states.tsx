import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useTheme, type Tone } from '@/theme';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface EmptyStateProps extends ViewProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  action,
  children,
  style,
  ...rest
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View {...rest} style={[styles.state, styles.dashed, { borderColor: colors.rim }, style]}>
      {icon && <IconTile icon={icon} tone={tone} size={48} />}
      <View style={styles.words}>
        <Text preset="heading" level={2} center>
          {title}
        </Text>
        {Boolean(message) && (
          <Text preset="detail" color="muted" center>
            {message}
          </Text>
        )}
      </View>
      {action && <Button compact variant="ink" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

interface ErrorStateProps extends Partial<EmptyStateProps> {
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ onRetry, ...rest }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      role="alert"
      icon="alert"
      tone="danger"
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: () => onRetry() }}
      {...rest}
      title={rest.title ?? t('common.loadFailed')}
    />
  );
}

export function LoadingState({
  message,
  style,
  ...rest
}: ViewProps & { message?: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View {...rest} style={[styles.state, style]}>
      <ActivityIndicator
        aria-label={message ?? t('common.loading')}
        size="large"
        color={colors.accent}
      />
      {Boolean(message) && (
        <Text preset="detail" color="muted" center>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.lg, paddingVertical: space.xxl },
  dashed: {
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  words: { width: '100%', maxWidth: 320, gap: space.xs },
  action: { minWidth: 160 },
});
