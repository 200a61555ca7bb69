import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { MAX_COMMENT_LENGTH, measureText } from '../../components/post/textLength';
import { useUnsentText } from '../../components/post/useUnsentText';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useCreateCommentMutation } from '../../data/api/feed';
import { useCurrentUser } from '../../data/useCurrentUser';
import { formatError } from '../../format/error';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, useTheme } from '../../theme';

/**
 * Sends a comment, which shows in the list at once. If the request fails, its text comes back.
 * @param {{postId: string, onSend: () => void}} props
 */
export function CommentInput({ ref, postId, onSend }) {
  const { t } = useTranslation('community');
  const { colors } = useTheme();
  const styles = useStyles();
  const { clock } = useServices();
  const { id, displayName, photoPath } = useCurrentUser();
  const { text, setText, clearText, restoreText } = useUnsentText(`comment/${postId}`);
  const [createComment, creation] = useCreateCommentMutation();
  const failedInputRef = useRef(null);

  const measure = measureText(text, MAX_COMMENT_LENGTH);
  const requestError = creation.error ? formatError(creation.error) : undefined;

  async function handleSend() {
    // A request that timed out may have been stored, so the same text is sent under the same id.
    const isRetry = failedInputRef.current?.text === text.trim();
    const commentInput = isRetry
      ? failedInputRef.current
      : { id: generateUuid(), text: text.trim() };
    clearText();
    onSend();
    const { error } = await createComment({
      postId,
      commentInput,
      author: { id, displayName, photoPath },
      createdAt: new Date(clock.now()).toISOString(),
    });
    failedInputRef.current = error ? commentInput : null;
    if (error) {
      restoreText(commentInput.text);
    }
  }

  return (
    <TextField
      ref={ref}
      multiline
      isLabelHidden
      label={t('comments.input')}
      placeholder={t('comments.input')}
      value={text}
      error={measure.error ?? requestError}
      onChangeText={setText}
      inputStyle={[styles.input, text === '' && styles.emptyInput]}
      trailing={
        <Touchable
          aria-label={t('comments.send')}
          isDisabled={measure.length === 0 || Boolean(measure.error)}
          onPress={handleSend}
          style={styles.sendButton}
        >
          <ArrowUp size={20} color={colors.onAccent} />
        </Touchable>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText, radii, sizes, spacing }) => ({
  input: { minHeight: sizes.button, maxHeight: 130, paddingVertical: spacing.lg },
  emptyInput: { height: isLargeText ? undefined : sizes.button },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
