import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ModerationSheet } from '../../components/runner/ModerationSheet';
import { RunnerLink } from '../../components/runner/RunnerLink';
import { ConfirmSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { useDeleteCommentMutation } from '../../data/api/feed';
import { formatRunnerName } from '../../format/community';
import { formatTimeAgo } from '../../format/time';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles } from '../../theme';

/** A comment. Its author and the post's author can delete it; anyone else's can be reported. */
export function CommentRow({ comment, post }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { clock } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [deleteComment, deletion] = useDeleteCommentMutation();

  const closeSheet = () => setIsSheetOpen(false);

  async function handleDelete() {
    const { error } = await deleteComment({ postId: post.id, commentId: comment.id });
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <RunnerLink
          runner={comment.author}
          caption={formatTimeAgo(comment.createdAt, clock.now())}
          avatarSize={36}
        />
        <IconButton
          isPlain
          icon={comment.isOwn ? Trash : Ellipsis}
          label={
            comment.isOwn
              ? t('comments.delete')
              : t('comments.options', { name: formatRunnerName(comment.author) })
          }
          onPress={() => setIsSheetOpen(true)}
          style={styles.menuButton}
        />
      </View>
      <Text>{comment.text}</Text>
      <ConfirmSheet
        isDestructive
        isVisible={isSheetOpen ? comment.isOwn : false}
        title={t('comments.deleteQuestion')}
        message={t('comments.deleteMessage')}
        confirmTitle={t('comments.deleteConfirm')}
        isLoading={deletion.isLoading}
        onConfirm={handleDelete}
        onClose={closeSheet}
      />
      {isSheetOpen && !comment.isOwn ? (
        <ModerationSheet
          subject="comment"
          subjectId={comment.id}
          runner={comment.author}
          onClose={closeSheet}
        >
          {post.isOwn ? (
            <ListRow
              icon={Trash}
              title={t('comments.delete')}
              trailing={null}
              onPress={handleDelete}
            />
          ) : null}
        </ModerationSheet>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  menuButton: { marginRight: -spacing.sm },
}));
