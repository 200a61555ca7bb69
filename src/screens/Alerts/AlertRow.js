import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Hexagon } from '../../components/Hexagon';
import { RouteThumbnail } from '../../components/map/RouteThumbnail';
import { Text } from '../../components/Text';
import { useOpenScreen } from '../../components/useOpenScreen';
import { describeAlert } from '../../format/alert';
import { formatTimeAgo } from '../../format/time';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, useTheme } from '../../theme';

const THUMBNAIL_SIZE = 60;

const APPEARANCES = {
  invasion: { Icon: Swords, selectColor: colors => colors.cells.rival, cellState: 'rival' },
  cellsFaded: { Icon: Hourglass, selectColor: colors => colors.cells.atRisk, cellState: 'atRisk' },
  friendRequest: { Icon: UserPlus, selectColor: colors => colors.blocks.easy },
  friendAccepted: { Icon: UserCheck, selectColor: colors => colors.blocks.tempo },
  like: { Icon: Heart, selectColor: colors => colors.blocks.strength },
  comment: { Icon: MessageCircle, selectColor: colors => colors.blocks.mobility },
  seasonResult: { Icon: Trophy, selectColor: colors => colors.medals.gold },
};

function LostCells({ h3Indexes, state }) {
  const cells = useMemo(() => h3Indexes.map(h3Index => ({ h3Index, state })), [h3Indexes, state]);
  return <RouteThumbnail cells={cells} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />;
}

/**
 * @param {object} props
 * @param {import('../../data/generated/schema').Alert} props.alert
 * @param {boolean} props.isNew
 * @param {import('../../data/generated/schema').LostCell[]} props.lostCells Not yet won back.
 */
export function AlertRow({ alert, isNew, lostCells }) {
  const { t } = useTranslation('alerts');
  const { clock } = useServices();
  const { colors, isLargeText, isNarrow } = useTheme();
  const styles = useStyles();
  const openScreen = useOpenScreen();

  // A later server can send kinds that this release does not know.
  if (!APPEARANCES[alert.kind]) {
    return null;
  }
  const { Icon, selectColor, cellState } = APPEARANCES[alert.kind];
  const { title, target } = describeAlert(alert);
  const lostCount = lostCells.filter(cell => alert.h3Indexes.includes(cell.h3Index)).length;

  return (
    <Card onPress={() => openScreen(target.screen, target.params)} style={styles.row}>
      <Hexagon size={42} color={selectColor(colors)}>
        <Icon size={19} color={colors.onBright} />
      </Hexagon>
      <View style={styles.labels}>
        <Text variant={isNew ? 'bodyStrong' : 'body'}>{title}</Text>
        <View style={styles.details}>
          {isNew ? (
            <Text variant="captionStrong" color="danger">
              {t('new')}
            </Text>
          ) : null}
          <Text variant="caption" color="textSecondary">
            {formatTimeAgo(alert.createdAt, clock.now())}
          </Text>
          {alert.kind === 'invasion' && lostCount > 0 ? (
            <Text variant="captionStrong" color="accentText">
              {t('winBack', { count: lostCount })}
            </Text>
          ) : null}
        </View>
      </View>
      {cellState && !isLargeText && !isNarrow ? (
        <LostCells h3Indexes={alert.h3Indexes} state={cellState} />
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { minHeight: 72, flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  labels: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
