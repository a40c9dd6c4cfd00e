import { postTypes, type Post } from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { AddButton } from '@/components/ui/add-button';
import { PillChoice } from '@/components/ui/pills';
import { EmptyState } from '@/components/ui/states';
import { useMe } from '@/hooks/account';
import { useFeed, useRememberPost } from '@/hooks/community';
import { requireMembership } from '@/hooks/membership';
import { useNow } from '@/hooks/now';
import { requireOnline, useOnline } from '@/hooks/online';
import { useReference } from '@/hooks/reference';
import { PostCard } from './post-card';

const FILTERS = ['all', ...postTypes] as const;

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const base = useMe().profile?.homeBaseIata ?? '';
  const airport = useReference('airports')?.airportByCode(base);
  const now = useNow();
  const { feed, type, setType } = useFeed();
  const filter = type ?? 'all';
  const rememberPost = useRememberPost();

  const compose = {
    unavailable: !useOnline(),
    onPress() {
      if (requireOnline() && requireMembership()) {
        router.push({ pathname: '/posts/new', params: type && { type } });
      }
    },
  };
  function open(post: Post): void {
    rememberPost(post, feed.query.dataUpdatedAt);
    router.push(`/posts/${post.id}`);
  }

  return (
    <PagedScreen
      tab
      spaced
      title={t('community.title')}
      subtitle={airport ? `${base} · ${airport.city || airport.name}` : base}
      action={<AddButton label={t('community.newPost')} {...compose} />}
      header={
        <PillChoice
          label={t('community.filter')}
          hideLabel
          options={FILTERS.map((value) => ({ value, label: t(`community.filters.${value}`) }))}
          value={filter}
          onChange={(next) => setType(next === 'all' ? undefined : next)}
        />
      }
      list={feed}
      renderItem={({ item }) => <PostCard post={item} now={now} onPress={() => open(item)} />}
      empty={
        <EmptyState
          icon="base"
          title={t(`community.empty.${filter}`)}
          message={t('community.empty.body', { base })}
          action={{ label: t('community.empty.action'), ...compose }}
        />
      }
    />
  );
}
