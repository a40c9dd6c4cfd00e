import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/online';
import { Banner } from './banner';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends Pick<SheetProps, 'open' | 'onClose' | 'title' | 'children'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, so that it can show `busy` and `error`. */
  onConfirm: () => void;
  destructive?: boolean;
  /** For a step that the server takes no part in. Any other is unavailable while offline. */
  worksOffline?: boolean;
  busy?: boolean;
  error?: string;
}

/** Asks before a step that is hard to undo. It stands in for `Alert`, which browsers lack. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  worksOffline,
  busy,
  error,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'ink'}
            busy={busy}
            unavailable={!isOnline && !worksOffline}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="ghost"
            onPress={() => sheet.onClose()}
          />
        </>
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
    </Sheet>
  );
}
