import Hourglass from 'lucide-react-native/icons/hourglass';
import Satellite from 'lucide-react-native/icons/satellite';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, HeroCard } from '../../components/Card';
import { HexagonEmblem } from '../../components/EmptyState';
import { GpsPill } from '../../components/GpsReadiness';
import { Notice } from '../../components/Notice';
import { PrescriptionRow } from '../../components/recording/PrescriptionRow';
import { RunMap } from '../../components/recording/RunMap';
import { Text } from '../../components/Text';
import { WorkoutBars } from '../../components/WorkoutBars';
import { buildSessionBars } from '../../format/session';
import { getTargetContext } from '../../format/territory';
import { createThemedStyles } from '../../theme';

function PlanBars({ blocks }) {
  return blocks.length > 1 ? <WorkoutBars bars={buildSessionBars(blocks)} height={32} /> : null;
}

export function OutdoorPreview({ plan: { blocks, guide }, signal: { quality, position } }) {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  return (
    <>
      <HeroCard>
        <View style={styles.mapFrame}>
          {position || guide ? (
            <RunMap
              showsWholeGuide
              label={t('start.mapLabel')}
              guide={guide}
              position={position}
              style={styles.map}
            />
          ) : (
            <View style={styles.emblem}>
              <HexagonEmblem icon={Satellite} />
            </View>
          )}
          <GpsPill quality={quality} style={styles.pill} />
        </View>
        <Text aria-live="polite">{t(`start.readiness.${quality}`)}</Text>
        <PlanBars blocks={blocks} />
      </HeroCard>
      {guide ? (
        <Notice
          tone="warning"
          icon={Hourglass}
          title={t('start.targets', {
            context: getTargetContext(guide.targets),
            count: guide.targets.length,
          })}
          message={t(guide.route ? 'start.followRoute' : 'start.findTargets')}
        />
      ) : null}
    </>
  );
}

export function TreadmillPreview({ plan }) {
  const { t } = useTranslation('recording');
  return (
    <HeroCard>
      <HexagonEmblem icon={Timer} />
      <View>
        <Text variant="heading" align="center">
          {t('start.treadmillTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('start.treadmillMessage')}
        </Text>
      </View>
      <PlanBars blocks={plan.blocks} />
    </HeroCard>
  );
}

export function ExercisesPreview({ plan }) {
  const prescriptions = plan.blocks.flatMap(block => block.exercises ?? []);
  return (
    <Card isList>
      {prescriptions.map((prescription, index) => (
        <PrescriptionRow key={index} prescription={prescription} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, isNarrow, spacing }) => ({
  mapFrame: {
    height: isNarrow ? 180 : 210,
    justifyContent: 'center',
    marginTop: -spacing.xl,
    marginHorizontal: -spacing.xl,
    backgroundColor: colors.map.ground,
  },
  emblem: { paddingTop: spacing.xxxl + spacing.lg },
  map: { flex: 1 },
  pill: { position: 'absolute', top: spacing.lg, left: spacing.lg },
}));
