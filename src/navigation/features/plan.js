import { HomeScreen } from '../../screens/Home/HomeScreen';
import { MonthScreen } from '../../screens/Month/MonthScreen';
import { SeasonOverviewScreen } from '../../screens/SeasonOverview/SeasonOverviewScreen';
import { SessionDetailScreen } from '../../screens/SessionDetail/SessionDetailScreen';

/** @type {import('./index').Feature} */
export const planFeature = {
  screens: {
    Plan: { component: HomeScreen, path: 'plan' },
    Month: { component: MonthScreen, path: 'month' },
    SessionDetail: { component: SessionDetailScreen, path: 'sessions/:sessionId' },
    SeasonOverview: { component: SeasonOverviewScreen, path: 'season' },
  },
};
