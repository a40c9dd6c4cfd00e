import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportingSheet } from '@/components/safety/reporting-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useMe } from '@/hooks/account';
import { useDeleteWriting, type Writing } from '@/hooks/community';
import { requireOnline } from '@/hooks/online';

interface WritingActionProps {
  writing: Writing;
  onDeleted?(): void;
}

function DeleteSheet({
  writing,
  onClose,
  onDeleted,
}: WritingActionProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const kind = 'postId' in writing ? 'comment' : 'post';
  const deletion = useDeleteWriting(writing, () => {
    onClose();
    onDeleted?.();
  });
  return (
    <ConfirmSheet
      open
      destructive
      title={t(`community.deletion.${kind}.title`)}
      message={t(`community.deletion.${kind}.body`)}
      confirmLabel={t('community.deletion.confirm')}
      busy={deletion.isPending}
      onConfirm={() => deletion.run()}
      onClose={onClose}
    />
  );
}

/** Asks before deleting the member's own post or comment, and reports anyone else's. */
export function WritingActionSheet(props: WritingActionProps & { onClose(): void }): ReactNode {
  const { writing, onClose } = props;
  if (writing.author?.id === useMe().id) return <DeleteSheet {...props} />;
  const targetType = 'postId' in writing ? 'comment' : 'post';
  return <ReportingSheet target={{ targetType, targetId: writing.id }} onClose={onClose} />;
}

/** Opens that sheet. */
export function WritingActionButton({
  writing,
  onPress,
}: {
  writing: Writing;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const isOwn = writing.author?.id === useMe().id;
  const kind = 'postId' in writing ? 'comment' : 'post';
  const name = writing.author?.firstName ?? t('people.formerMember');
  return (
    <IconButton
      icon={isOwn ? 'trash' : 'flag'}
      {...(kind === 'comment' && { variant: 'plain', iconSize: 18, color: 'faint' })}
      label={
        isOwn ? t(`community.deletion.${kind}.button`) : t(`community.report.${kind}`, { name })
      }
      onPress={() => requireOnline() && onPress()}
    />
  );
}
