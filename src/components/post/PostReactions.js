import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLikePostMutation, useUnlikePostMutation } from '../../data/api/feed';
import { formatNumber } from '../../format/number';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, useTheme } from '../../theme';
import { Text } from '../Text';
import { showErrorToast } from '../toast';
import { Touchable } from '../Touchable';

function ReactionButton({ icon: Icon, count, isActive = false, ...touchableProps }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isActive ? colors.danger : colors.text;
  return (
    <Touchable style={[styles.button, isActive && styles.activeButton]} {...touchableProps}>
      <Icon size={18} color={color} fill={isActive ? color : 'none'} />
      <Text isTabular variant="bodyStrong" color={color}>
        {formatNumber(count)}
      </Text>
    </Touchable>
  );
}

/**
 * A post's like and comment buttons. A like shows at once and is taken back if the request fails.
 * @param {{post: import('../../data/generated/schema').Post, onComment: () => void}} props
 */
export function PostReactions({ post, onComment }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { haptics } = useServices();
  const [likePost, like] = useLikePostMutation();
  const [unlikePost, unlike] = useUnlikePostMutation();

  async function handleLike() {
    // Two requests in flight could reach the server in the opposite order.
    if (like.isLoading || unlike.isLoading) {
      return;
    }
    haptics.trigger('light');
    const { error } = await (post.isLiked ? unlikePost : likePost)({ postId: post.id });
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <View style={styles.row}>
      <ReactionButton
        icon={Heart}
        count={post.likeCount}
        isActive={post.isLiked}
        aria-label={t(post.isLiked ? 'post.unlike' : 'post.like', { count: post.likeCount })}
        onPress={handleLike}
      />
      <ReactionButton
        icon={MessageCircle}
        count={post.commentCount}
        aria-label={t('post.comment', { count: post.commentCount })}
        onPress={onComment}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: isDark ? colors.control : colors.page,
  },
  activeButton: { backgroundColor: colors.dangerTint },
}));
