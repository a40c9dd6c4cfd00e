import type { HistoryFilter } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { PillChoice } from '@/components/ui/pills';
import { EmptyState } from '@/components/ui/states';
import { useStaffHistory } from '@/hooks/review';
import { HistoryFilters, type HistoryChoices } from './history-filters';
import { HistoryRow } from './history-row';

const KINDS = ['decisions', 'views', 'all'] as const;

/** The log, newest first. It has no search by name, so that it can't serve as a member directory. */
export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('decisions');
  const [choices, setChoices] = useState<HistoryChoices>({});
  const chosen = Object.values(choices).reduce(
    (all: HistoryFilter, choice) => ({ ...all, ...choice?.filter }),
    {},
  );
  // One action is already of one kind, and the other kind would hide it.
  const shownKind = chosen.action ? 'all' : kind;
  const history = useStaffHistory({ ...chosen, only: shownKind === 'all' ? undefined : shownKind });
  const empty = Object.keys(chosen).length > 0 ? 'noMatch' : 'empty';
  const clear = { label: t('review.history.clear'), onPress: () => setChoices({}) };
  return (
    <PagedScreen
      spaced
      title={t('review.console.history')}
      list={history}
      header={
        <>
          <PillChoice
            hideLabel
            label={t('review.history.show')}
            options={KINDS.map((value) => ({ value, label: t(`review.history.${value}`) }))}
            value={shownKind}
            onChange={(value) => {
              setKind(value);
              setChoices({ ...choices, action: undefined });
            }}
          />
          <HistoryFilters choices={choices} onChange={setChoices} />
        </>
      }
      empty={
        <EmptyState
          icon="history"
          title={t(`review.history.${empty}`)}
          message={t(`review.history.${empty}Note`)}
          action={empty === 'noMatch' ? clear : undefined}
        />
      }
      renderItem={({ item }) => <HistoryRow entry={item} />}
    />
  );
}
