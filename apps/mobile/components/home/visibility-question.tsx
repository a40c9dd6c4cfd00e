import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/online';
import { useStayInvisible, useVisibility } from '@/hooks/presence';

/** A new member's first choice. */
export function VisibilityQuestion(): ReactNode {
  const { t } = useTranslation();
  const { status, setVisible } = useVisibility();
  const stayInvisible = useStayInvisible();
  const answer = {
    compact: true,
    decides: true,
    unavailable: !useOnline(),
    style: { flexGrow: 1 },
  };
  return (
    <Column>
      <Column gap="xs">
        <Text preset="heading" level={3}>
          {t('home.visibility.question')}
        </Text>
        <Text preset="caption" color="muted">
          {t('home.visibility.explanation')}
        </Text>
      </Column>
      <Row wrap>
        <Button
          {...answer}
          variant="ink"
          label={t('home.visibility.show')}
          busy={status === 'showing'}
          onPress={() => setVisible(true)}
        />
        <Button
          {...answer}
          variant="secondary"
          label={t('home.visibility.hide')}
          busy={status === 'hiding' || stayInvisible.isPending}
          onPress={() => (status === 'showing' ? setVisible(false) : stayInvisible.run())}
        />
      </Row>
    </Column>
  );
}
