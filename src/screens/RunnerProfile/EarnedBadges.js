import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeGrid, BadgeTile } from '../../components/badge/BadgeGrid';
import { SectionHeader } from '../../components/SectionHeader';
import { getBadgeKey } from '../../format/badge';

const COLLAPSED_BADGE_COUNT = 3;

/** A runner's newest badges, and all of them on request. */
export function EarnedBadges({ badges }) {
  const { t } = useTranslation('community');
  const [isExpanded, setIsExpanded] = useState(false);

  if (badges.length === 0) {
    return null;
  }
  const shownBadges = isExpanded ? badges : badges.slice(0, COLLAPSED_BADGE_COUNT);
  const expandAction = {
    title: t('runner.showAllBadges', { count: badges.length }),
    onPress: () => setIsExpanded(true),
  };
  return (
    <>
      <SectionHeader
        title={t('runner.badges')}
        action={shownBadges.length < badges.length ? expandAction : undefined}
      />
      <BadgeGrid>
        {shownBadges.map(badge => (
          <BadgeTile key={getBadgeKey(badge)} badge={badge} />
        ))}
      </BadgeGrid>
    </>
  );
}
