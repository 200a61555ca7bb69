import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createStandInServices } from '../../../dev/standIns';
import '../../i18n';
import { ServicesProvider } from '../../services/ServicesContext';
import { ThemeProvider } from '../../theme';
import { CellMap } from './CellMap';
import { getCellAt } from './geometry';

const POSITION = { latitude: 38.7369, longitude: -9.1427 };
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 400, height: 600 } } };

function renderMap(props, { googleMapsApiKey = 'key' } = {}) {
  const standIns = createStandInServices();
  const services = { ...standIns, config: { googleMapsApiKey }, MapView: 'TiledMap' };
  const wrapper = ({ children }) => (
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <ThemeProvider>{children}</ThemeProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
  render(<CellMap label="Map" focus={[POSITION]} {...props} />, { wrapper });
  fireEvent(screen.getByRole('img', { name: 'Map' }), 'layout', LAYOUT_EVENT);
  return services;
}

const findTiledMap = () => screen.UNSAFE_queryByType('TiledMap');

describe('tiles', () => {
  test('without a key the native map is never mounted', () => {
    renderMap({}, { googleMapsApiKey: '' });
    expect(findTiledMap()).toBeNull();
    expect(screen.getByTestId('grid-map')).toBeOnTheScreen();
  });

  test('the grid replaces a map whose tiles do not load within 10 seconds', () => {
    const { clock } = renderMap();
    act(() => clock.advance(10_000));
    expect(screen.getByTestId('grid-map')).toBeOnTheScreen();
  });

  test('a map whose tiles loaded stays', () => {
    const { clock } = renderMap();
    act(() => findTiledMap().props.onLoad());
    act(() => clock.advance(60_000));
    expect(findTiledMap()).not.toBeNull();
  });

  test('tiles are tried again when the network returns', () => {
    const { clock, network } = renderMap();
    act(() => clock.advance(10_000));
    act(() => network.setOnline(true));
    expect(findTiledMap()).not.toBeNull();
  });
});

describe('the grid', () => {
  async function renderGrid(props) {
    renderMap({ isInteractive: true, ...props }, { googleMapsApiKey: '' });
    fireEvent(screen.getByTestId('grid-map'), 'layout', LAYOUT_EVENT);
    // GestureDetector installs new handlers in a later task.
    await act(() => new Promise(setImmediate));
  }

  function fireGesture(testId, ...updates) {
    const events = [{ state: State.BEGAN }, ...updates, { state: State.END }];
    act(() => fireGestureHandler(getByGestureTestId(testId), events));
  }

  test('a tap at the centre selects the cell under the camera', async () => {
    const onCellPress = jest.fn();
    await renderGrid({ onCellPress });
    fireGesture('map-tap', { state: State.ACTIVE, x: 200, y: 300 });
    expect(onCellPress).toHaveBeenCalledWith(getCellAt(POSITION));
  });

  test('dragging right by its width shows what was to the west', async () => {
    const onBoundsChange = jest.fn();
    await renderGrid({ onBoundsChange });
    const [before] = onBoundsChange.mock.lastCall;
    fireGesture('map-pan', { state: State.ACTIVE, translationX: 0 }, { translationX: 400 });
    expect(onBoundsChange.mock.lastCall[0].east).toBeCloseTo(before.west, 6);
  });

  test('pinching to twice the size halves the visible width', async () => {
    const onBoundsChange = jest.fn();
    const getWidth = () =>
      onBoundsChange.mock.lastCall[0].east - onBoundsChange.mock.lastCall[0].west;
    await renderGrid({ onBoundsChange });
    const widthBefore = getWidth();
    fireGesture('map-pinch', { state: State.ACTIVE, scale: 1 }, { scale: 2 });
    expect(getWidth()).toBeCloseTo(widthBefore / 2, 6);
  });
});

test('a new fix replaces only the last line of a long route', () => {
  const route = Array.from({ length: 1050 }, (_, n) => ({ ...POSITION, latitude: 38.7 + n / 1e5 }));
  renderMap({ route: route.slice(0, -1) });
  const { shapes: shapesBefore } = findTiledMap().props;
  screen.rerender(<CellMap label="Map" focus={[POSITION]} route={route} />);
  const newShapes = findTiledMap().props.shapes.filter(shape => !shapesBefore.includes(shape));
  expect(newShapes.map(shape => shape.coordinates.length)).toEqual([50]);
});
