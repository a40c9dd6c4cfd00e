import type { HistoryEntry, StaffAction } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { Button } from '@/components/ui/button';
import { Column, Divider, Row } from '@/components/ui/flex';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { PillChoice } from '@/components/ui/pills';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useStaffHistory } from '@/hooks/review';
import { dateAndTime } from '@/lib/dates';
import { space, type Tone } from '@/theme';
import { RevokeSheet, type Approval } from './revoke-sheet';

const FILTERS = ['decisions', 'views', 'all'] as const;

const LOOKS: Record<StaffAction, { icon: IconName; tone: Tone }> = {
  approved: { icon: 'check', tone: 'good' },
  rejected: { icon: 'close', tone: 'danger' },
  undone: { icon: 'undo', tone: 'neutral' },
  revoked: { icon: 'userMinus', tone: 'danger' },
  viewed_selfie: { icon: 'eye', tone: 'neutral' },
  viewed_badge: { icon: 'eye', tone: 'neutral' },
  hid: { icon: 'eyeSlash', tone: 'warning' },
  dismissed: { icon: 'flag', tone: 'neutral' },
  suspended: { icon: 'ban', tone: 'danger' },
  lifted: { icon: 'userCheck', tone: 'good' },
  set_founding_cap: { icon: 'star', tone: 'accent' },
};

interface HistoryRowProps {
  entry: HistoryEntry;
  onRevoke(approval: Approval): void;
}

function HistoryRow({ entry, onRevoke }: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { action, at, staffName, reason, canRevoke, verificationId: id } = entry;
  const name = entry.memberName ?? t('review.history.formerMember');
  return (
    <Row gap="md" style={{ alignItems: 'flex-start', paddingVertical: space.md }}>
      <IconTile {...LOOKS[action]} />
      <Row grow wrap style={{ rowGap: 0 }}>
        <Column style={{ gap: 2, flexGrow: 1, flexShrink: 1, flexBasis: 180 }}>
          <Text preset="strong">{t(`review.history.actions.${action}`, { name })}</Text>
          {Boolean(reason) && <Text preset="detail">{reason}</Text>}
          <Text preset="caption" color="muted">
            {`${staffName ?? t('review.history.formerStaff')} · ${dateAndTime(at)}`}
          </Text>
        </Column>
        {canRevoke && id !== null && (
          <Button
            compact
            variant="ghostDestructive"
            label={t('review.revoke.open')}
            aria-label={t('review.revoke.openFor', { name })}
            onPress={() => onRevoke({ id, name })}
            style={{ paddingHorizontal: 0 }}
          />
        )}
      </Row>
    </Row>
  );
}

/** The log, newest first. It has no search, so that it can't serve as a member directory. */
export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('decisions');
  const [revoking, setRevoking] = useState<Approval>();
  const history = useStaffHistory(filter === 'all' ? undefined : filter);
  return (
    <>
      <PagedScreen
        title={t('review.console.history')}
        list={history}
        header={
          <PillChoice
            hideLabel
            label={t('review.history.show')}
            options={FILTERS.map((value) => ({
              value,
              label: t(`review.history.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={
          <EmptyState
            icon="history"
            title={t('review.history.empty')}
            message={t('review.history.emptyNote')}
          />
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <HistoryRow entry={item} onRevoke={setRevoking} />}
      />
      {revoking && <RevokeSheet {...revoking} onClose={() => setRevoking(undefined)} />}
    </>
  );
}
