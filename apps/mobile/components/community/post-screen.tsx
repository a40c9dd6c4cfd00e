import type { Author, PostComment } from '@crew-meetup/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { PagedScreen } from '@/components/data/paged-screen';
import { QueryState } from '@/components/data/query-state';
import { useLeave } from '@/components/navigation/use-leave';
import { MiniProfile, type PersonInContext } from '@/components/people/mini-profile';
import { ReportingSheet } from '@/components/safety/reporting-sheet';
import { Divider, Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { useComments, usePost } from '@/hooks/community';
import { useNow } from '@/hooks/now';
import { requireOnline } from '@/hooks/online';
import type { Reported } from '@/hooks/people';
import { usePullRefresh } from '@/hooks/refresh';
import { keys } from '@/lib/query-keys';
import { Byline } from './byline';
import { CommentBox } from './comment-box';
import { CommentRow } from './comment-row';
import { PostTypeTag } from './post-type';

export function PostScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const now = useNow();
  const leave = useLeave();
  const query = usePost(id);
  const comments = useComments(id);
  const refresh = usePullRefresh(keys.post(id), keys.comments(id));
  const [person, setPerson] = useState<PersonInContext | null>(null);
  const [reported, setReported] = useState<Reported | null>(null);
  const list = useRef<FlashListRef<PostComment>>(null);
  useEffect(() => {
    if (comments.sentIndex >= 0) list.current?.scrollToEnd({ animated: false });
  }, [comments.sentIndex]);

  const post = query.data;
  if (!post) {
    return (
      <Screen title={t('community.post.title')}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const reporter = (author: Author, target: Reported): (() => void) | undefined =>
    author?.id === me.id ? undefined : () => requireOnline() && setReported(target);
  const reportPost = reporter(post.author, { targetType: 'post', targetId: id });
  const header = (
    <>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Byline
          writing={post}
          now={now}
          onOpen={(author) => setPerson({ ...author, via: 'post', viaId: id })}
        />
        <PostTypeTag type={post.type} />
      </Row>
      <Text preset="title" level={2} selectable>
        {post.title}
      </Text>
      <Text selectable>{post.body}</Text>
      <Divider />
      <SectionHeading title={t('community.post.comments')} />
    </>
  );
  return (
    <>
      <PagedScreen
        title={t('community.post.title')}
        action={
          reportPost && (
            <IconButton
              icon="flag"
              color="muted"
              label={t('community.post.report')}
              onPress={reportPost}
            />
          )
        }
        banner={<LastUpdated query={query} />}
        header={header}
        list={comments}
        listRef={list}
        renderItem={({ item }) => (
          <CommentRow
            comment={item}
            now={now}
            onOpenAuthor={(author) => setPerson({ ...author, via: 'comment', viaId: item.id })}
            onReport={reporter(item.author, { targetType: 'comment', targetId: item.id })}
          />
        )}
        empty={<Text color="muted">{t('community.post.noComments')}</Text>}
        onRefresh={refresh}
        footer={<CommentBox postId={id} onSent={comments.addSent} />}
      />
      <MiniProfile
        person={person}
        onClose={() => setPerson(null)}
        onBlocked={(blocked) => blocked.id === post.author?.id && leave()}
      />
      <ReportingSheet target={reported} onClose={() => setReported(null)} />
    </>
  );
}
