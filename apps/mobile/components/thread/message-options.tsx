import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { copyText } from '@/hooks/hang-sharing';
import type { MessageLink } from '@/lib/thread-links';
import { showToast } from '@/stores/toasts';

interface MessageOptionsProps extends Pick<ViewProps, 'style'> {
  body: string;
  links: MessageLink[];
  onReport?(): void;
  onChosen(): void;
}

/** A link opens only from here, where its button names the host. */
export function MessageOptions({
  body,
  links,
  onReport,
  onChosen,
  style,
}: MessageOptionsProps): ReactNode {
  const { t } = useTranslation();
  const choose = (act: () => unknown) => (): void => {
    onChosen();
    act();
  };
  const open = (href: string): Promise<unknown> =>
    openURL(href).catch(() => showToast(t('thread.linkFailed'), { tone: 'danger' }));
  return (
    <Row wrap gap="xs" style={style}>
      {links.map(({ href, host }, index) => (
        <Button
          key={index}
          compact
          decides={href}
          variant="ink"
          icon="external"
          label={t('thread.openLink', { host })}
          onPress={choose(() => open(href))}
        />
      ))}
      <Button
        compact
        variant="tinted"
        icon="copy"
        label={t('thread.copy')}
        onPress={choose(() => copyText(body))}
      />
      {onReport && (
        <Button
          compact
          variant="ghostDestructive"
          icon="flag"
          label={t('thread.report')}
          onPress={choose(onReport)}
        />
      )}
    </Row>
  );
}
