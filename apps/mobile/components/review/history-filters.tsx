import { foldText, staffActions, type HistoryFilter } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/flex';
import { SearchPicker } from '@/components/ui/search-picker';
import { useReference } from '@/hooks/reference';
import { useReviewers } from '@/hooks/review';
import { historyPeriods } from '@/lib/history-periods';
import { serverNow } from '@/services/clock';

const FILTER_NAMES = ['action', 'airline', 'reviewer', 'date'] as const;

interface Choice {
  title: string;
  filter: HistoryFilter;
}

export type HistoryChoices = Partial<Record<(typeof FILTER_NAMES)[number], Choice>>;

const matching = (choices: Choice[]) => (typed: string) =>
  choices.filter(({ title }) => foldText(title).includes(foldText(typed)));

interface HistoryFiltersProps {
  choices: HistoryChoices;
  onChange(choices: HistoryChoices): void;
}

export function HistoryFilters({ choices, onChange }: HistoryFiltersProps): ReactNode {
  const { t } = useTranslation();
  const airlines = useReference('airlines');
  const reviewers = useReviewers();
  const [periods] = useState(() => historyPeriods(serverNow()));
  const any: Choice = { title: t('review.history.all'), filter: {} };
  const searches = {
    action: matching(
      staffActions.map((action) => ({
        title: t(`review.history.actionNames.${action}`),
        filter: { action },
      })),
    ),
    airline: (typed: string) =>
      (airlines?.findAirlines(typed) ?? []).map(({ name, code }) => ({
        title: name,
        filter: { airline: code },
      })),
    reviewer: matching(
      reviewers.map(({ id, name }) => ({ title: name, filter: { reviewer: id } })),
    ),
    date: matching(periods.map(({ title, ...filter }) => ({ title, filter }))),
  };
  return (
    <Row wrap style={{ alignItems: 'flex-start' }}>
      {FILTER_NAMES.map((name) => (
        <SearchPicker<Choice>
          key={name}
          label={t(`review.history.${name}`)}
          search={(typed) => [...(typed ? [] : [any]), ...searches[name](typed)]}
          describe={({ title, filter }) => ({ key: JSON.stringify(filter), title })}
          value={choices[name] ?? any}
          onChange={(choice) => onChange({ ...choices, [name]: choice })}
          style={{ flexGrow: 1, flexBasis: '45%', minWidth: 170 }}
        />
      ))}
    </Row>
  );
}
