import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatRunnerName } from '../../format/community';
import { createThemedStyles, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { RunnerAvatar } from './RunnerAvatar';

/**
 * A runner's avatar and name, which open their profile unless they are anonymous.
 * @param {object} props
 * @param {import('../../data/generated/schema').Runner} [props.runner]
 * @param {string} [props.caption]
 * @param {number} [props.avatarSize]
 */
export function RunnerLink({ runner, caption, avatarSize, style }) {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const Container = runner ? Touchable : View;
  const openProfile = () => navigation.navigate('RunnerProfile', { userId: runner.id });

  return (
    <Container onPress={runner ? openProfile : undefined} style={[styles.link, style]}>
      {isLargeText ? null : <RunnerAvatar runner={runner} size={avatarSize} />}
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {formatRunnerName(runner)}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
    </Container>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  link: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flexShrink: 1 },
}));
