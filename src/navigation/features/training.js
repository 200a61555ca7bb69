import { TrainingReminderSync } from '../../data/reminders/TrainingReminderSync';
import { CheckInScreen } from '../../screens/CheckIn/CheckInScreen';
import { MonthReviewScreen } from '../../screens/MonthReview/MonthReviewScreen';
import { PausePlanScreen } from '../../screens/PausePlan/PausePlanScreen';
import { TestEligibilityPrefetch } from '../../screens/TestIntro/TestEligibilityPrefetch';
import { TestIntroScreen } from '../../screens/TestIntro/TestIntroScreen';
import { LateResultNotifier } from '../../screens/TestResult/LateResultNotifier';
import { TestResultScreen } from '../../screens/TestResult/TestResultScreen';
import { TestRunScreen } from '../../screens/TestRun/TestRunScreen';
import { WeightLogScreen } from '../../screens/WeightLog/WeightLogScreen';

/** @type {import('./index').Feature} */
export const trainingFeature = {
  screens: {
    TestIntro: { component: TestIntroScreen, path: 'test' },
    TestRun: { component: TestRunScreen },
    TestResult: { component: TestResultScreen, path: 'tests/:testId' },
    MonthReview: { component: MonthReviewScreen, path: 'review' },
    CheckIn: { component: CheckInScreen },
    PausePlan: { component: PausePlanScreen },
    WeightLog: { component: WeightLogScreen, path: 'weight' },
  },
  overlays: [TrainingReminderSync, TestEligibilityPrefetch, LateResultNotifier],
};
