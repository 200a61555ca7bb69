import { ResetPasswordScreen } from '../../screens/Auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/Auth/SignInScreen';
import { SignUpScreen } from '../../screens/Auth/SignUpScreen';
import { VerifyEmailScreen } from '../../screens/Auth/VerifyEmailScreen';
import { WelcomeScreen } from '../../screens/Welcome/WelcomeScreen';

export const SIGNED_OUT_SCREENS = {
  Welcome: { component: WelcomeScreen },
  SignUp: { component: SignUpScreen },
  SignIn: { component: SignInScreen },
  VerifyEmail: { component: VerifyEmailScreen },
  ResetPassword: { component: ResetPasswordScreen },
};

export const ONBOARDING_SCREENS = {};

/** @type {import('./index').Feature} */
export const accountFeature = { screens: {} };
