import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatSharedWorkoutTitle } from '../../format/community';
import { formatTimeAgo } from '../../format/time';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles } from '../../theme';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ModerationSheet } from '../runner/ModerationSheet';
import { RunnerLink } from '../runner/RunnerLink';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { OwnPostSheet } from './OwnPostSheet';
import { PostReactions } from './PostReactions';
import { SharedContent } from './SharedContent';

/**
 * A post with its reactions and its menu. It opens the Post screen unless it has `onComment`.
 * @param {object} props
 * @param {import('../../data/generated/schema').Post} props.post
 * @param {() => void} [props.onComment]
 * @param {() => void} [props.onRemoved] The post was deleted or reported, or its author blocked.
 */
export const PostCard = memo(function PostCard({ post, onComment, onRemoved }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const styles = useStyles();
  const { clock } = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const details = [
    post.workout ? formatSharedWorkoutTitle(post.workout) : t('post.earnedBadge'),
    formatTimeAgo(post.createdAt, clock.now()),
    ...(post.isOwn ? [t(`visibility.${post.visibility}.label`)] : []),
  ];
  const openPost = () => navigation.navigate('Post', { postId: post.id });
  const closeMenu = () => setIsMenuOpen(false);
  const Body = onComment ? View : Touchable;

  return (
    <Card role="article">
      <View style={styles.header}>
        <RunnerLink runner={post.author} caption={details.join(' · ')} />
        <IconButton
          isPlain
          icon={Ellipsis}
          label={t('post.options', { name: post.author.displayName })}
          onPress={() => setIsMenuOpen(true)}
          style={styles.menuButton}
        />
      </View>
      <Body onPress={onComment ? undefined : openPost} style={styles.body}>
        {post.text ? <Text numberOfLines={onComment ? undefined : 8}>{post.text}</Text> : null}
        <SharedContent content={post} />
      </Body>
      <PostReactions post={post} onComment={onComment ?? openPost} />
      {isMenuOpen && post.isOwn ? (
        <OwnPostSheet content={post} postId={post.id} onClose={closeMenu} onDeleted={onRemoved} />
      ) : null}
      {isMenuOpen && !post.isOwn ? (
        <ModerationSheet
          subject="post"
          subjectId={post.id}
          runner={post.author}
          onClose={closeMenu}
          onHidden={onRemoved}
        />
      ) : null}
    </Card>
  );
});

export function PostSkeleton() {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.skeletonHeader}>
        <Skeleton width={44} height={44} radius="pill" />
        <Skeleton width="50%" height={18} />
      </View>
      <Skeleton height={170} radius="row" />
      <Skeleton height={48} radius="tile" />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  menuButton: { marginRight: -spacing.sm },
  body: { gap: spacing.md },
  skeletonHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
