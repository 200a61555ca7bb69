import Ban from 'lucide-react-native/icons/ban';
import Bandage from 'lucide-react-native/icons/bandage';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LegalLinks } from '../../components/LegalLinks';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TopBar } from '../../components/TopBar';
import { useGetMeQuery } from '../../data/api/account';
import { useCurrentUser, useUnits } from '../../data/useCurrentUser';
import { usePreferences } from '../../data/usePreferences';
import { formatDate } from '../../format/time';
import { ExportRow } from './ExportRow';
import { ProfileHero } from './ProfileHero';
import {
  describeBody,
  describeGoal,
  describeInjuries,
  describeSubscription,
  describeTrainingDays,
} from './profileSummaries';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const profileQuery = useGetMeQuery();
  const user = useCurrentUser();
  const units = useUnits();
  const [{ isHealthSyncEnabled }] = usePreferences();

  function renderLink(routeName, icon, subtitle) {
    return (
      <ListRow
        icon={icon}
        title={t(`links.${routeName}`)}
        subtitle={subtitle}
        isDestructive={routeName === 'DeleteAccount'}
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  const screeningDate = formatDate(user.anamnesis.updatedAt, 'full');
  return (
    <Screen header={<TopBar title={t('profile')} />} onRefresh={profileQuery.refetch}>
      <OfflineBanner />
      <ProfileHero />
      <Card isList>{renderLink('Paywall', Crown, describeSubscription(user, t))}</Card>

      <SectionHeader title={t('sections.training')} />
      <Card isList>
        {renderLink('EditGoal', Target, describeGoal(user, t))}
        {renderLink('EditTrainingWeek', CalendarDays, describeTrainingDays(user))}
        {renderLink('TestIntro', Gauge, t('rows.test'))}
        {renderLink('EditScreening', HeartPulse, t('rows.screening', { date: screeningDate }))}
        {renderLink('EditHealthDetails', Bandage, describeInjuries(user, t))}
      </Card>

      <SectionHeader title={t('sections.you')} />
      <Card isList>
        {renderLink('EditIdentity', UserRound, user.email)}
        {renderLink('EditBody', Ruler, describeBody(user, units))}
        {renderLink('EditRegion', MapPin, user.region.name)}
      </Card>

      <SectionHeader title={t('sections.app')} />
      <Card isList>
        {renderLink('NotificationSettings', Bell)}
        {renderLink('HealthSync', Watch, t(isHealthSyncEnabled ? 'rows.on' : 'rows.off'))}
        {renderLink('EditMapName', Eye, t(user.showName ? 'rows.nameShown' : 'rows.nameHidden'))}
        {renderLink('BlockedUsers', Ban)}
      </Card>

      <SectionHeader title={t('sections.account')} />
      <Card isList>
        {renderLink('ChangePassword', KeyRound)}
        <ExportRow />
        <SignOutRow />
        {renderLink('DeleteAccount', Trash)}
      </Card>
      <LegalLinks />
    </Screen>
  );
}
