import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { DraftStatus } from '@/hooks/form-write';

/** Goes at the top of every form that has a `draftName`. */
export function DraftNote({ draft: { kept, discard, choice } }: { draft: DraftStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {kept && (
        <Banner
          tone="warning"
          icon="edit"
          message={t(`errors.draft.${kept}`)}
          action={{ label: t('errors.draft.discard'), onPress: discard }}
        />
      )}
      {choice && (
        <ConfirmSheet
          open
          title={t('errors.draft.publishedTitle')}
          message={t('errors.draft.publishedBody')}
          confirmLabel={t('errors.draft.replace')}
          onConfirm={choice.replace}
          onClose={choice.cancel}
        >
          <Button
            variant="secondary"
            label={t('errors.draft.keepBoth')}
            onPress={choice.keepBoth}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
