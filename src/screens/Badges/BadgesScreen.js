import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeGrid, BadgeTile } from '../../components/badge/BadgeGrid';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { TerritoryTabs } from '../../components/TerritoryTabs';
import { useRefetchOnReturn } from '../../components/useRefetchOnReturn';
import { useListBadgesQuery } from '../../data/api/badges';
import { useUnits } from '../../data/useCurrentUser';
import { formatBadgeLabel, getBadgeKey } from '../../format/badge';
import { createThemedStyles } from '../../theme';
import { BadgeSheet } from './BadgeSheet';
import { BadgeStatus } from './BadgeStatus';
import { MonthHero } from './MonthHero';

const CATEGORIES = ['training', 'territory', 'strength', 'learning'];

function BadgeSection({ name, items, onSelect }) {
  const { t } = useTranslation('community');
  const units = useUnits();
  if (items.length === 0) {
    return null;
  }
  const earnedCount = items.filter(item => item.badge.award).length;
  const note =
    name === 'past'
      ? undefined
      : t('badges.earnedCount', { earned: earnedCount, total: items.length });
  return (
    <>
      <SectionHeader title={t(`badges.sections.${name}`)} note={note} />
      <BadgeGrid>
        {items.map(item => (
          <BadgeTile
            key={getBadgeKey(item.badge)}
            badge={item.badge}
            aria-label={formatBadgeLabel(item, units)}
            onPress={() => onSelect(item)}
          >
            <BadgeStatus isCompact progress={item} />
          </BadgeTile>
        ))}
      </BadgeGrid>
    </>
  );
}

function Collection({ collection: { month, items }, onSelect, onReveal }) {
  const { t } = useTranslation('community');
  const unseenCount = items.filter(item => item.isUnseen).length;
  const pastItems = items.filter(({ badge }) => badge.month && badge.month !== month);
  return (
    <>
      {unseenCount > 0 ? (
        <Card isList>
          <ListRow
            icon={Sparkles}
            title={t('badges.unseen', { count: unseenCount })}
            onPress={onReveal}
          />
        </Card>
      ) : null}
      <MonthHero
        month={month}
        items={items.filter(({ badge }) => badge.month === month)}
        onSelect={onSelect}
      />
      {CATEGORIES.map(category => (
        <BadgeSection
          key={category}
          name={category}
          items={items.filter(({ badge }) => badge.category === category)}
          onSelect={onSelect}
        />
      ))}
      <BadgeSection name="past" items={pastItems} onSelect={onSelect} />
    </>
  );
}

export function BadgesScreen({ navigation }) {
  const styles = useStyles();
  const [selectedItem, setSelectedItem] = useState(null);
  const badgeQuery = useListBadgesQuery();
  useRefetchOnReturn(badgeQuery);

  const skeleton = (
    <>
      <Skeleton height={330} radius="hero" />
      <Skeleton height={280} />
    </>
  );
  return (
    <Screen
      header={<TerritoryTabs style={styles.tabs} />}
      onRefresh={badgeQuery.refetch}
      contentStyle={styles.content}
    >
      <QueryView query={badgeQuery} skeleton={skeleton}>
        {collection => (
          <Collection
            collection={collection}
            onSelect={setSelectedItem}
            onReveal={() => navigation.navigate('BadgeUnlock')}
          />
        )}
      </QueryView>
      {selectedItem ? (
        <BadgeSheet progress={selectedItem} onClose={() => setSelectedItem(null)} />
      ) : null}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tabs: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  content: { paddingTop: 0 },
}));
