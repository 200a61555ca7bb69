import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAddFriendMutation, useRemoveFriendMutation } from '../../data/api/friends';
import { createThemedStyles } from '../../theme';
import { Button } from '../Button';
import { ConfirmSheet } from '../Sheet';
import { showErrorToast } from '../toast';

/**
 * The buttons that fit the viewer's relationship to a runner: add, accept, decline, cancel, remove.
 * @param {import('../../data/generated/schema').RelatedRunner} props
 */
export function FriendActions({ runner, relationship, style }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  const [addFriend, addition] = useAddFriendMutation();
  const [removeFriend, removal] = useRemoveFriendMutation();
  const name = runner.displayName;

  async function sendChange(mutate) {
    const { error } = await mutate({ userId: runner.id });
    if (error) {
      showErrorToast(error);
    } else {
      setIsConfirming(false);
    }
  }

  const addProps = {
    variant: 'primary',
    isLoading: addition.isLoading,
    onPress: () => sendChange(addFriend),
  };
  const removeProps = { isLoading: removal.isLoading, onPress: () => sendChange(removeFriend) };
  const actionsByRelationship = {
    none: { add: { ...addProps, icon: UserPlus } },
    requestReceived: { accept: addProps, decline: removeProps },
    requestSent: { cancel: removeProps },
    friend: { remove: { icon: Check, onPress: () => setIsConfirming(true) } },
    self: {},
  };

  return (
    <View style={[styles.row, style]}>
      {Object.entries(actionsByRelationship[relationship]).map(([action, buttonProps]) => (
        <Button
          key={action}
          isSmall
          variant="tinted"
          title={t(`friends.actions.${action}.title`)}
          aria-label={t(`friends.actions.${action}.label`, { name })}
          style={styles.button}
          {...buttonProps}
        />
      ))}
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('friends.removeQuestion', { name })}
        message={t('friends.removeMessage')}
        confirmTitle={t('friends.removeConfirm')}
        isLoading={removal.isLoading}
        onConfirm={removeProps.onPress}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
