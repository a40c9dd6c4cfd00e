import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { SwitchRow } from '@/components/ui/switch-row';
import { useMe } from '@/hooks/account';
import { useOnline } from '@/hooks/online';
import { usePlace, useVisibility } from '@/hooks/presence';

const ICONS = {
  visible: { name: 'eye', color: 'accent' },
  showing: { name: 'eye', color: 'muted' },
  hiding: { name: 'eye', color: 'warning' },
  invisible: { name: 'eyeSlash', color: 'muted' },
} as const;

/** The switch shows the member's choice, and its words say only what the server has confirmed. */
export function VisibilitySwitch(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { airport } = usePlace();
  const { presentAt } = useMe();
  const { status, visible, isRetrying, canShow, setVisible } = useVisibility();

  function describe(): string {
    if (status === 'invisible') return t(`home.visibility.${canShow ? 'off' : 'offUntilArrival'}`);
    if (status !== 'visible') {
      const progress = isRetrying ? 'retrying' : 'sending';
      return t(`home.visibility.${status}.${isOnline ? progress : 'offline'}`);
    }
    if (presentAt === null) return t('home.visibility.onArrival');
    return presentAt === airport
      ? t('home.visibility.on')
      : t('home.visibility.onAt', { airport: presentAt });
  }

  return (
    <SwitchRow
      decides={visible}
      leading={<Icon {...ICONS[status]} size={22} />}
      title={t('home.visibility.switch')}
      subtitle={describe()}
      value={visible}
      disabled={!visible && !canShow}
      onChange={setVisible}
    />
  );
}
