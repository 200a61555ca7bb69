import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from './SegmentedControl';
import { TERRITORY_SCREEN_NAMES } from './useOpenScreen';

/** Switches between the three screens of the Territory tab. */
export function TerritoryTabs({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  return (
    <SegmentedControl
      isTabs
      options={TERRITORY_SCREEN_NAMES.map(name => ({ value: name, label: t(`tabs.${name}`) }))}
      value={route.name}
      onChange={name => navigation.navigate(name)}
      style={style}
    />
  );
}
