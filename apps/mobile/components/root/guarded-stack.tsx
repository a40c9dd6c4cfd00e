import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useMeIfAny } from '@/hooks/account';
import { stageOf } from '@/lib/stage';
import { useTheme } from '@/theme';

/** A closed route falls back to the first open one, so each stage's start comes first. */
export function GuardedStack(): ReactNode {
  const { colors } = useTheme();
  const me = useMeIfAny();
  const stage = stageOf(me);
  const isStaff = me?.isStaff === true;
  const isActive = stage !== 'signedOut' && stage !== 'suspended';
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'suspended'}>
        <Stack.Screen name="suspended" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'newcomer'}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'applicant'}>
        <Stack.Screen name="verification" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'member'}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="crew" />
        <Stack.Screen name="hangs/new" />
        <Stack.Screen name="hangs/[id]/index" />
        <Stack.Screen name="hangs/[id]/thread" />
        <Stack.Screen name="hangs/[id]/edit" />
        <Stack.Screen name="met/index" />
        <Stack.Screen name="met/[id]" />
        <Stack.Screen name="seen-posts" />
        <Stack.Screen name="posts/new" />
        <Stack.Screen name="posts/[id]" />
        <Stack.Screen name="membership" />
        <Stack.Screen name="reverify" />
      </Stack.Protected>
      <Stack.Protected guard={isActive}>
        <Stack.Screen name="safety" />
        <Stack.Screen name="about" />
        <Stack.Screen name="notices" />
        <Stack.Screen name="account/index" />
        <Stack.Screen name="account/profile" />
        <Stack.Screen name="account/notifications" />
        <Stack.Screen name="account/blocked" />
      </Stack.Protected>
      <Stack.Protected guard={stage !== 'signedOut'}>
        <Stack.Screen name="account/delete" />
      </Stack.Protected>
      <Stack.Protected guard={isActive && isStaff}>
        <Stack.Screen name="staff/index" />
        <Stack.Screen name="staff/queue" />
        <Stack.Screen name="staff/review" />
        <Stack.Screen name="staff/history" />
        <Stack.Screen name="staff/members/[id]" />
        <Stack.Screen name="staff/reports" />
        <Stack.Screen name="staff/suspensions" />
        <Stack.Screen name="staff/founding" />
      </Stack.Protected>
      <Stack.Screen name="rules" />
      <Stack.Screen name="privacy" />
      <Stack.Screen name="delete-account" />
    </Stack>
  );
}
