import { MidnightRefetch } from '../../components/MidnightRefetch';
import { BodyForm } from '../../components/profileForms/BodyForm';
import { GoalForm } from '../../components/profileForms/GoalForm';
import { HealthDetailsForm } from '../../components/profileForms/HealthDetailsForm';
import { IdentityForm } from '../../components/profileForms/IdentityForm';
import { MapNameForm } from '../../components/profileForms/MapNameForm';
import { RegionForm } from '../../components/profileForms/RegionForm';
import { ScreeningForm } from '../../components/profileForms/ScreeningForm';
import { TrainingWeekForm } from '../../components/profileForms/TrainingWeekForm';
import { ResetPasswordScreen } from '../../screens/Auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/Auth/SignInScreen';
import { SignUpScreen } from '../../screens/Auth/SignUpScreen';
import { VerifyEmailScreen } from '../../screens/Auth/VerifyEmailScreen';
import { OnboardingScreen } from '../../screens/Onboarding/OnboardingScreen';
import { EntitlementSync } from '../../screens/Paywall/EntitlementSync';
import { PaywallScreen } from '../../screens/Paywall/PaywallScreen';
import { ProfileScreen } from '../../screens/Profile/ProfileScreen';
import { ChangePasswordScreen } from '../../screens/Settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/Settings/DeleteAccountScreen';
import { NotificationSettingsScreen } from '../../screens/Settings/NotificationSettingsScreen';
import { createEditScreen } from '../../screens/Settings/useSettingsFrame';
import { WelcomeScreen } from '../../screens/Welcome/WelcomeScreen';

export const SIGNED_OUT_SCREENS = {
  Welcome: { component: WelcomeScreen },
  SignUp: { component: SignUpScreen },
  SignIn: { component: SignInScreen },
  VerifyEmail: { component: VerifyEmailScreen },
  ResetPassword: { component: ResetPasswordScreen },
};

export const ONBOARDING_SCREENS = { Onboarding: { component: OnboardingScreen } };

/** @type {import('./index').Feature} */
export const accountFeature = {
  screens: {
    Profile: { component: ProfileScreen, path: 'profile' },
    Paywall: {
      component: PaywallScreen,
      path: 'premium',
      options: { animation: 'slide_from_bottom' },
    },
    EditBody: { component: createEditScreen(BodyForm) },
    EditGoal: { component: createEditScreen(GoalForm) },
    EditHealthDetails: { component: createEditScreen(HealthDetailsForm) },
    EditIdentity: { component: createEditScreen(IdentityForm) },
    EditMapName: { component: createEditScreen(MapNameForm) },
    EditRegion: { component: createEditScreen(RegionForm) },
    EditScreening: { component: createEditScreen(ScreeningForm) },
    EditTrainingWeek: { component: createEditScreen(TrainingWeekForm) },
    NotificationSettings: { component: NotificationSettingsScreen },
    ChangePassword: { component: ChangePasswordScreen },
    DeleteAccount: { component: DeleteAccountScreen },
  },
  overlays: [EntitlementSync, MidnightRefetch],
};
