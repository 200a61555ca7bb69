import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useGetMeQuery } from '../data/api/account';
import { selectIsAuthRestored, selectUserId } from '../data/authSlice';
import { CurrentUserContext } from '../data/useCurrentUser';
import { InkTheme } from '../theme';
import { ONBOARDING_SCREENS, SIGNED_OUT_SCREENS } from './features/account';
import { LaunchView } from './LaunchView';
import { MainNavigator } from './MainNavigator';
import { StackContainer } from './StackContainer';

const SCREEN_AFTER_ONBOARDING = { name: 'TestIntro' };

function ProfileNavigator({ user, initialScreen }) {
  const [wasOnboarded] = useState(user.isOnboarded);
  return (
    <CurrentUserContext value={user}>
      {user.isOnboarded ? (
        <MainNavigator initialScreen={wasOnboarded ? initialScreen : SCREEN_AFTER_ONBOARDING} />
      ) : (
        <StackContainer screens={ONBOARDING_SCREENS} initialRoute={initialScreen} />
      )}
    </CurrentUserContext>
  );
}

/** Chooses among sign-in, onboarding and the main app. */
export function RootNavigator({ initialScreen }) {
  const isAuthRestored = useSelector(selectIsAuthRestored);
  const userId = useSelector(selectUserId);
  const profileQuery = useGetMeQuery(undefined, { skip: !userId });
  const user = profileQuery.currentData;

  if (isAuthRestored && !userId) {
    return <StackContainer screens={SIGNED_OUT_SCREENS} initialRoute={initialScreen} />;
  }
  if (!userId || !user) {
    return (
      <InkTheme>
        <LaunchView profileQuery={profileQuery} />
      </InkTheme>
    );
  }
  return <ProfileNavigator key={userId} user={user} initialScreen={initialScreen} />;
}
