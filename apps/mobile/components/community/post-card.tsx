import type { Post } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space } from '@/theme';
import { Byline } from './byline';
import { PostTypeTag } from './post-type';

interface PostCardProps {
  post: Post;
  now: Date;
  onPress: () => void;
}

export function PostCard({ post, now, onPress }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={{ gap: space.sm, paddingTop: space.md }}>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Byline writing={post} now={now} />
        <PostTypeTag type={post.type} />
      </Row>
      <Column gap="xs">
        <Text preset="heading">{post.title}</Text>
        <Text preset="detail" color="muted" numberOfLines={3}>
          {post.body.replace(/\s+/g, ' ')}
        </Text>
      </Column>
      <Row gap="xs">
        <Icon name="comment" size={16} color="faint" />
        <Text preset="caption" color="faint">
          {t('community.comments', { count: post.commentCount })}
        </Text>
      </Row>
    </Card>
  );
}
