import type { PostComment } from '@crew-meetup/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { PagedScreen } from '@/components/data/paged-screen';
import { QueryState } from '@/components/data/query-state';
import { useLeave } from '@/components/navigation/use-leave';
import { MiniProfile, type PersonInContext } from '@/components/people/mini-profile';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useComments, usePost, type Writing } from '@/hooks/community';
import { useNow } from '@/hooks/now';
import { usePullRefresh } from '@/hooks/refresh';
import { keys } from '@/lib/query-keys';
import { Byline } from './byline';
import { CommentBox } from './comment-box';
import { CommentRow } from './comment-row';
import { PostTypeTag } from './post-type';
import { WritingActionButton, WritingActionSheet } from './writing-action';

export function PostScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const leave = useLeave();
  const query = usePost(id);
  const comments = useComments(id);
  const refresh = usePullRefresh(keys.post(id), keys.comments(id));
  const [person, setPerson] = useState<PersonInContext | null>(null);
  const [actedOn, setActedOn] = useState<Writing>();
  const list = useRef<FlashListRef<PostComment>>(null);
  // Earlier pages may still arrive, and push a comment that was just sent down.
  const [sentCount, setSentCount] = useState(0);
  useEffect(() => {
    if (sentCount > 0) list.current?.scrollToEnd({ animated: false });
  }, [sentCount, comments.items.length]);

  const post = query.data;
  if (!post) {
    return (
      <Screen title={t('community.post.title')}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const header = (
    <>
      <Card>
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
      </Card>
      <SectionHeading title={t('community.post.comments')} />
    </>
  );
  return (
    <>
      <PagedScreen
        title={t('community.post.title')}
        action={<WritingActionButton writing={post} onPress={() => setActedOn(post)} />}
        banner={<LastUpdated query={query} />}
        header={header}
        list={comments}
        listRef={list}
        renderItem={({ item }) => (
          <CommentRow
            comment={item}
            now={now}
            onOpenAuthor={(author) => setPerson({ ...author, via: 'comment', viaId: item.id })}
            onAction={() => setActedOn(item)}
          />
        )}
        empty={<Text color="muted">{t('community.post.noComments')}</Text>}
        onRefresh={refresh}
        footer={<CommentBox postId={id} onSent={() => setSentCount(sentCount + 1)} />}
      />
      <MiniProfile
        person={person}
        onClose={() => setPerson(null)}
        onBlocked={(blocked) => blocked.id === post.author?.id && leave()}
      />
      {actedOn && (
        <WritingActionSheet
          writing={actedOn}
          onClose={() => setActedOn(undefined)}
          onDeleted={actedOn.id === id ? leave : undefined}
        />
      )}
    </>
  );
}
