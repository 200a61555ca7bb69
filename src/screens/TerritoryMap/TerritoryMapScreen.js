import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CellMap } from '../../components/map/CellMap';
import { getCellCenter } from '../../components/map/geometry';
import { useLayoutSize } from '../../components/map/useLayoutSize';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/Sheet';
import { TerritoryTabs } from '../../components/TerritoryTabs';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, InkTheme, SystemTheme, useTheme } from '../../theme';
import { MapButtons } from './MapButtons';
import { parseCellIndex } from './mapCells';
import { MapFilters } from './MapFilters';
import { MapPanel } from './MapPanel';
import { TerritorySheet } from './TerritorySheet';
import { useMapCamera } from './useMapCamera';
import { useOwnPosition } from './useOwnPosition';
import { useTerritoryMap } from './useTerritoryMap';

/** The selected cell and the at-risk filter are route parameters, so that alerts can set them. */
export function TerritoryMapScreen({ navigation, route }) {
  const { t } = useTranslation('territory');
  const { haptics, permissions } = useServices();
  const { isNarrow } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [hasRivals, setHasRivals] = useState(true);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [topSize, handleTopLayout] = useLayoutSize();
  const [bottomSize, handleBottomLayout] = useLayoutSize();
  const { position, isLocating, isDenied, requestPosition, dismissDenial } = useOwnPosition();

  const h3Index = parseCellIndex(route.params?.h3Index);
  const isAtRiskOnly = Boolean(route.params?.showAtRisk);
  const data = useTerritoryMap({ isAtRiskOnly, hasRivals });
  const { territory, guideRoute } = data;
  const { map, focus } = useMapCamera({ data, position, h3Index, isAtRiskOnly });
  const hasDetails = Boolean(h3Index) || isAtRiskOnly;
  const isOverviewShown = territory && !data.keepAlive;

  function handleCellPress(pressedIndex) {
    if (data.hasAggregates) {
      map.current.centerOn(getCellCenter(pressedIndex));
      return;
    }
    haptics.trigger('selection');
    navigation.setParams({ h3Index: pressedIndex === h3Index ? undefined : pressedIndex });
  }

  function handleShowCells(h3Indexes) {
    setIsSheetOpen(false);
    map.current.showCoordinates(h3Indexes.map(getCellCenter));
  }

  function handleRivalsChange(isShown) {
    setHasRivals(isShown);
    navigation.setParams({ showAtRisk: false });
  }

  async function handleLocate() {
    const fix = await requestPosition();
    if (fix) {
      map.current?.centerOn(fix);
    }
  }

  function handleOpenSettings() {
    dismissDenial();
    permissions.openSettings();
  }

  const handleFreeRun = () => navigation.navigate('StartWorkout');

  return (
    <>
      <InkTheme>
        <Screen isFullBleed isScrollable={false}>
          <CellMap
            ref={map}
            isInteractive
            label={
              territory
                ? t('mapSummary', { count: territory.cellCount, atRisk: territory.atRiskCount })
                : t('mapLabel')
            }
            cells={data.cells}
            guideRoute={guideRoute}
            position={position}
            focus={focus}
            selectedH3Index={h3Index}
            paddingTop={topSize?.height}
            paddingBottom={bottomSize?.height}
            onCellPress={handleCellPress}
            onBoundsChange={data.handleBoundsChange}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.top, { paddingTop: insets.top }]} onLayout={handleTopLayout}>
            <TerritoryTabs style={styles.tabs} />
            {territory ? (
              <>
                <MapFilters
                  territory={territory}
                  hasRivals={hasRivals}
                  isAtRiskOnly={isAtRiskOnly}
                  onTotalsPress={() => setIsSheetOpen(true)}
                  onRivalsChange={handleRivalsChange}
                  onAtRiskChange={showAtRisk =>
                    navigation.setParams({ showAtRisk, h3Index: undefined })
                  }
                />
                <OfflineBanner style={styles.banner} />
              </>
            ) : null}
          </View>
          <View style={styles.bottom} onLayout={handleBottomLayout}>
            {hasDetails && isNarrow ? null : (
              <MapButtons
                isLocating={isLocating}
                onZoom={levels => map.current.zoomBy(levels)}
                onLocate={handleLocate}
                onFreeRun={hasDetails || isOverviewShown ? undefined : handleFreeRun}
              />
            )}
            <SystemTheme>
              <MapPanel
                data={data}
                h3Index={h3Index}
                isAtRiskOnly={isAtRiskOnly}
                onParamsChange={params => navigation.setParams(params)}
                onShowCells={handleShowCells}
                onFreeRun={handleFreeRun}
              />
            </SystemTheme>
          </View>
        </Screen>
      </InkTheme>
      {isSheetOpen ? (
        <TerritorySheet
          territory={territory}
          onShowCells={handleShowCells}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
      <ConfirmSheet
        isVisible={isDenied}
        title={t('locate.deniedTitle')}
        message={t('locate.deniedMessage')}
        confirmTitle={t('locate.openSettings')}
        onConfirm={handleOpenSettings}
        onClose={dismissDenial}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  top: { gap: spacing.xs, pointerEvents: 'box-none' },
  tabs: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
  banner: { marginHorizontal: spacing.lg },
  bottom: { marginTop: 'auto', gap: spacing.sm, padding: spacing.sm, pointerEvents: 'box-none' },
}));
