import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states';
import { probeServer, useOnline } from '@/hooks/online';
import { failureCode } from '@/lib/failure';
import { describeFailure } from '@/lib/failure-words';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
  refetch(): unknown;
};

interface QueryStateProps<Data> {
  query: Query<Data>;
  /** Shown once there is data, even if a later refetch fails. */
  children?: ReactNode | ((data: Data) => ReactNode);
}

/** Loading, offline, gone, or an error with Retry, until the query has data. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (query.data !== undefined) {
    return typeof children === 'function' ? children(query.data) : children;
  }
  if (failureCode(query.error) === 'not_found') {
    return (
      <EmptyState icon="search" title={t('errors.gone.title')} message={t('errors.gone.body')} />
    );
  }
  if (!isOnline) {
    return (
      <ErrorState
        icon="offline"
        tone="warning"
        title={t('errors.offline.title')}
        message={t('errors.offline.nothingSaved')}
        onRetry={probeServer}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState message={describeFailure(query.error)} onRetry={query.refetch} />;
  }
  return <LoadingState />;
}
