import { changedFields, type Profile } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useProfileWords } from '@/hooks/profile';

interface ProfileChangesProps {
  before: Profile;
  after: Profile;
  title?: string;
}

export function ProfileChanges({ before, after, title }: ProfileChangesProps): ReactNode {
  const { t } = useTranslation();
  const wordsFor = useProfileWords();
  const lines = changedFields(before, after).map((field) =>
    t('profile.change', {
      field: t(`profile.fields.${field}`),
      before: wordsFor(before)[field],
      after: wordsFor(after)[field],
    }),
  );
  if (lines.length === 0) return null;
  return <Banner tone="accent" icon="edit" title={title} message={lines.join('\n')} />;
}
