import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/online';
import { usePlace, useVisibility } from '@/hooks/presence';
import { space } from '@/theme';

/** A question until the member has chosen once, and a switch from then on. */
export function VisibilityControl(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { airport } = usePlace();
  const { visible, chosen, hideQueued, isPending, setVisible } = useVisibility();

  if (!chosen) {
    return (
      <Column style={styles.question}>
        <Column gap="xs">
          <Text preset="strong" level={2}>
            {t('home.visibility.question')}
          </Text>
          <Text preset="detail" color="muted">
            {t('home.visibility.explanation')}
          </Text>
        </Column>
        <Row wrap>
          <Button
            compact
            label={t('home.visibility.show')}
            busy={isPending}
            unavailable={!isOnline}
            onPress={() => setVisible(true)}
            style={styles.choice}
          />
          <Button
            compact
            variant="secondary"
            label={t('home.visibility.hide')}
            onPress={() => setVisible(false)}
            style={styles.choice}
          />
        </Row>
      </Column>
    );
  }

  const whenVisible = airport ? 'on' : 'onArrival';
  const whenHidden = hideQueued && !isOnline ? 'queued' : 'off';
  return (
    <SwitchRow
      leading={
        <Icon name={visible ? 'eye' : 'eyeSlash'} size={22} color={visible ? 'accent' : 'muted'} />
      }
      title={t('home.visibility.switch')}
      subtitle={t(`home.visibility.${visible ? whenVisible : whenHidden}`)}
      value={visible || isPending}
      aria-busy={isPending}
      onChange={setVisible}
    />
  );
}

const styles = StyleSheet.create({
  question: { paddingVertical: space.lg },
  choice: { flexGrow: 1 },
});
