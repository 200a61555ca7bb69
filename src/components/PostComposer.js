import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetPostDraftQuery } from '../data/api/feed';
import { formatError } from '../format/error';
import { createThemedStyles } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { OwnPostSheet } from './post/OwnPostSheet';
import { VISIBILITY_ICONS } from './post/visibilityIcons';
import { Skeleton, SkeletonGroup } from './Skeleton';

/**
 * The card that posts an uploaded, valid workout, changes or deletes its post, and shares its
 * picture.
 * @param {{workoutId: string}} props
 */
export function PostComposer({ workoutId }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const [sheetStep, setSheetStep] = useState(null);
  const draftQuery = useGetPostDraftQuery({ subject: 'workout', subjectId: workoutId });
  const draft = draftQuery.currentData;

  if (!draft) {
    return draftQuery.error ? (
      <Notice
        tone="warning"
        title={t('composer.unavailable')}
        message={formatError(draftQuery.error)}
      >
        <Button isSmall variant="secondary" title={t('retry')} onPress={draftQuery.refetch} />
      </Notice>
    ) : (
      <SkeletonGroup>
        <Skeleton height={136} />
      </SkeletonGroup>
    );
  }

  const { post } = draft;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={VISIBILITY_ICONS[post?.visibility ?? 'private']}
        title={t(post ? `composer.posted.${post.visibility}` : 'composer.title')}
        subtitle={post ? post.text : t('composer.notPosted')}
        trailing={
          post ? (
            <IconButton
              isPlain
              icon={Trash}
              label={t('ownPost.delete')}
              onPress={() => setSheetStep('delete')}
            />
          ) : null
        }
      />
      <View style={styles.actions}>
        <Button
          isSmall
          variant={post ? 'tinted' : 'primary'}
          icon={post ? Pencil : Send}
          title={t(post ? 'ownPost.titles.edit' : 'ownPost.titles.create')}
          onPress={() => setSheetStep(post ? 'edit' : 'create')}
          style={styles.action}
        />
        <Button
          isSmall
          variant="tinted"
          icon={ImageIcon}
          title={t('ownPost.titles.picture')}
          onPress={() => setSheetStep('picture')}
          style={styles.action}
        />
      </View>
      {sheetStep ? (
        <OwnPostSheet
          content={draft}
          postId={post?.id}
          initialStep={sheetStep}
          onClose={() => setSheetStep(null)}
        />
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
