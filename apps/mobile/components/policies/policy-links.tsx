import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/flex';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { size, space } from '@/theme/metrics';

export const POLICY_PAGES = [
  { name: 'rules', path: '/rules', icon: 'document' },
  { name: 'privacy', path: '/privacy', icon: 'lock' },
  { name: 'deletion', path: '/delete-account', icon: 'userMinus' },
] as const;

export function PolicyLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap style={{ justifyContent: 'center', columnGap: space.lg, rowGap: 0 }}>
      {POLICY_PAGES.map(({ name, path }) => (
        <Tappable
          key={name}
          role="link"
          onPress={() => router.push(path)}
          style={{
            minHeight: size.touch,
            minWidth: size.touch,
            maxWidth: '100%',
            justifyContent: 'center',
          }}
        >
          <Text preset="caption" color="muted" center style={{ textDecorationLine: 'underline' }}>
            {t(`policies.${name}.title`)}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}
