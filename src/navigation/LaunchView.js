import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { ErrorState } from '../components/ErrorState';
import { Logo } from '../components/Logo';
import { createThemedStyles } from '../theme';

/**
 * Continues the launch screen until the profile is known, or says why it is not.
 * @param {{profileQuery?: object}} props
 */
export function LaunchView({ profileQuery }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.view}>
      <StatusBar barStyle="light-content" />
      {profileQuery?.error ? (
        <ErrorState
          error={profileQuery.error}
          isRetrying={profileQuery.isFetching}
          onRetry={profileQuery.refetch}
        />
      ) : (
        <View accessible role="progressbar" aria-label={t('state.loading')}>
          <Logo size={96} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.page,
  },
}));
