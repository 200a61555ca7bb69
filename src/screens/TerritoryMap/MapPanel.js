import { AtRiskPanel } from './AtRiskPanel';
import { CellPanel } from './CellPanel';
import { KeepAlivePanel } from './KeepAlivePanel';
import { OverviewPanel } from './OverviewPanel';
import { QueryPanel } from './QueryPanel';

/** Chooses the card at the bottom of the map. */
export function MapPanel({ data, h3Index, isAtRiskOnly, onParamsChange, onShowCells, onFreeRun }) {
  const { territoryQuery, territory, keepAlive } = data;
  if (h3Index) {
    return (
      <CellPanel
        h3Index={h3Index}
        territory={territory}
        keepAlive={keepAlive}
        onClose={() => onParamsChange({ h3Index: undefined })}
      />
    );
  }
  if (!territory) {
    return <QueryPanel query={territoryQuery} />;
  }
  if (isAtRiskOnly) {
    return (
      <AtRiskPanel
        territory={territory}
        keepAlive={keepAlive}
        onShowCells={onShowCells}
        onClose={() => onParamsChange({ showAtRisk: false })}
      />
    );
  }
  return keepAlive ? (
    <KeepAlivePanel keepAlive={keepAlive} />
  ) : (
    <OverviewPanel territory={territory} onFreeRun={onFreeRun} />
  );
}
