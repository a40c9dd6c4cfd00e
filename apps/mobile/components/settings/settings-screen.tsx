import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SupportLink } from '@/components/data/support-link';
import { VisibilityDefaultRow } from '@/components/home/visibility-default-row';
import { describeMembership } from '@/components/membership/describe-membership';
import { POLICY_PAGES } from '@/components/policies/policy-links';
import { OtherDevicesRow } from '@/components/sign-in/other-devices-row';
import { AppearanceChoice } from '@/components/ui/appearance-choice';
import { Card } from '@/components/ui/card';
import { ItemRow, type ItemRowProps } from '@/components/ui/item-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { VerificationReminder } from '@/components/verification/verification-reminder';
import { useMe } from '@/hooks/account';
import { DownloadDataRow } from './download-data-row';
import { ProfileCard } from './profile-card';
import { SignOutRow } from './sign-out-row';

const LinkRow = ({ to, ...row }: ItemRowProps & { to: Href }): ReactNode => (
  <ItemRow {...row} onPress={() => router.push(to)} />
);

function Settings({ tab }: { tab: boolean }): ReactNode {
  const { t } = useTranslation();
  const { profile, status, isStaff, entitlement } = useMe();
  const isMember = status === 'verified';
  return (
    <Screen tab={tab} title={t('settings.title')}>
      {profile && <ProfileCard profile={profile} status={status} />}
      <VerificationReminder />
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
        {isMember && <VisibilityDefaultRow />}
        <LinkRow to="/safety" icon="shield" title={t('safety.title')} />
        {profile && <LinkRow to="/account/blocked" icon="ban" title={t('people.blocked.title')} />}
        {isMember && <LinkRow to="/seen-posts" icon="flag" title={t('people.seenPosts.entry')} />}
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
      </Card>

      <SectionHeading title={t('common.appearance.title')} />
      <AppearanceChoice />

      <SectionHeading title={t('settings.sections.app')} />
      <Card rows>
        {POLICY_PAGES.map(({ name, path, icon }) => (
          <LinkRow key={name} to={path} icon={icon} title={t(`policies.${name}.title`)} />
        ))}
        <LinkRow to="/about" icon="info" title={t('settings.about.title')} />
      </Card>

      <SectionHeading title={t('settings.sections.data')} />
      <Card rows>
        <DownloadDataRow />
        <OtherDevicesRow />
        <SignOutRow />
        <LinkRow
          to="/account/delete"
          icon="trash"
          destructive
          title={t('settings.deleteAccount')}
        />
      </Card>
      <SupportLink />
    </Screen>
  );
}

export const SettingsTab = (): ReactNode => <Settings tab />;

/** Settings for someone who can't reach the tabs yet. */
export const AccountScreen = (): ReactNode => <Settings tab={false} />;
