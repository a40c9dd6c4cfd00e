import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMembership } from '@/components/membership/describe-membership';
import { Card } from '@/components/ui/card';
import { ItemRow, type ItemRowProps } from '@/components/ui/item-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { SwitchRow } from '@/components/ui/switch-row';
import { useMe } from '@/hooks/account';
import { useVisibilityDefault } from '@/hooks/presence';
import { ProfileCard } from './profile-card';
import { SignOutRow } from './sign-out-row';

const LinkRow = ({ to, ...row }: ItemRowProps & { to: Href }): ReactNode => (
  <ItemRow {...row} onPress={() => router.push(to)} />
);

function Settings({ tab }: { tab: boolean }): ReactNode {
  const { t } = useTranslation();
  const { profile, status, isStaff, entitlement } = useMe();
  const isMember = status === 'verified';
  const visibleByDefault = useVisibilityDefault();
  return (
    <Screen tab={tab} title={t('settings.title')}>
      {profile && <ProfileCard profile={profile} status={status} />}
      {isStaff && (
        <Card rows>
          <LinkRow
            to="/staff"
            icon="shieldCheck"
            title={t('settings.staff.title')}
            subtitle={t('settings.staff.body')}
          />
        </Card>
      )}

      <SectionHeading title={t('settings.sections.privacy')} />
      <Card rows>
        {isMember && (
          <SwitchRow
            icon="eye"
            title={t('settings.visibleByDefault.title')}
            subtitle={t(`settings.visibleByDefault.${visibleByDefault.value ? 'on' : 'off'}`)}
            {...visibleByDefault}
          />
        )}
        <LinkRow to="/safety" icon="shield" title={t('safety.title')} />
        {profile && <LinkRow to="/account/blocked" icon="ban" title={t('people.blocked.title')} />}
      </Card>

      <SectionHeading title={t('settings.sections.account')} />
      <Card rows>
        {isMember && (
          <LinkRow
            to="/membership"
            icon="star"
            title={t('membership.title')}
            subtitle={describeMembership(entitlement)}
          />
        )}
        <LinkRow to="/account/notifications" icon="bell" title={t('notices.title')} />
        <LinkRow to="/about" icon="info" title={t('settings.about.title')} />
      </Card>

      <Card rows>
        <SignOutRow />
        <LinkRow
          to="/account/delete"
          icon="trash"
          destructive
          title={t('settings.deletion.title')}
        />
      </Card>
    </Screen>
  );
}

export const SettingsTab = (): ReactNode => <Settings tab />;

/** Settings for someone who can't reach the tabs yet. */
export const AccountScreen = (): ReactNode => <Settings tab={false} />;
