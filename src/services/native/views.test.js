import { setPlatform } from '../../../test/nativeModules';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { mapHandle } from '../../../test/nativeModules/maps';
import '../../i18n';
import { ThemeProvider } from '../../theme';
import { GoogleMapView } from './GoogleMapView';
import { SystemDatePicker } from './SystemDatePicker';
import { YouTubePlayer } from './YouTubePlayer';

const renderThemed = element => render(element, { wrapper: ThemeProvider });
const getProps = type => screen.UNSAFE_getByType(type).props;

describe('GoogleMapView', () => {
  const center = { latitude: 38.7, longitude: -9.1 };
  const props = {
    camera: { center, zoom: 14 },
    padding: { top: 100, bottom: 200 },
    shapes: [],
    markers: [],
    isInteractive: true,
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
  };

  function renderReadyMap(overrides) {
    renderThemed(<GoogleMapView {...props} {...overrides} />);
    act(() => getProps('NativeMapView').onMapReady());
  }

  test('uses the Google provider, north up, with its logo clear of the padding', () => {
    renderReadyMap();
    expect(getProps('NativeMapView')).toMatchObject({
      provider: 'google',
      rotateEnabled: false,
      mapPadding: { top: 100, bottom: 200 },
    });
  });

  test('draws a filled shape as a polygon and any other as a line', () => {
    const line = { id: 'line', coordinates: [center], strokeColor: 'white', strokeWidth: 1 };
    renderReadyMap({ shapes: [{ ...line, id: 'cell', fillColor: 'blue' }, line] });
    expect(getProps('Polygon').fillColor).toBe('blue');
    expect(getProps('Polyline').strokeColor).toBe('white');
  });

  test('animates to a new camera', () => {
    const camera = { center, zoom: 12 };
    renderReadyMap();
    screen.rerender(<GoogleMapView {...props} camera={camera} />);
    expect(mapHandle.animateCamera).toHaveBeenCalledWith(camera, expect.anything());
  });

  test('does not animate to the camera that a gesture produced', async () => {
    mapHandle.getCamera.mockResolvedValueOnce({ center, zoom: 13, heading: 0 });
    renderReadyMap();
    await getProps('NativeMapView').onRegionChangeComplete({}, { isGesture: true });
    screen.rerender(<GoogleMapView {...props} camera={props.onCameraChange.mock.calls[0][0]} />);
    expect(mapHandle.animateCamera).not.toHaveBeenCalled();
  });

  test('a press on a marker counts as a press on the map', () => {
    renderReadyMap();
    getProps('NativeMapView').onMarkerPress({ nativeEvent: { coordinate: center } });
    expect(props.onPress).toHaveBeenCalledWith(center);
  });
});

describe('SystemDatePicker', () => {
  const props = { title: 'Birth date', value: '1990-05-10', onConfirm: jest.fn() };
  const lateEvening = new Date(1991, 11, 31, 23, 30);

  test('opens on the calendar date in the local time zone', () => {
    renderThemed(<SystemDatePicker {...props} />);
    expect(getProps('DateTimePicker').value).toEqual(new Date(1990, 4, 10));
  });

  test('Android confirms the local calendar date', () => {
    setPlatform('android');
    renderThemed(<SystemDatePicker {...props} />);
    getProps('DateTimePicker').onValueChange({}, lateEvening);
    expect(props.onConfirm).toHaveBeenCalledWith('1991-12-31');
  });

  test('iOS confirms only on Done', () => {
    renderThemed(<SystemDatePicker {...props} />);
    act(() => getProps('DateTimePicker').onValueChange({}, lateEvening));
    expect(props.onConfirm).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(props.onConfirm).toHaveBeenCalledWith('1991-12-31');
  });
});

test('YouTubePlayer embeds local HTML with an HTTPS referrer, at 16:9', () => {
  render(<YouTubePlayer videoId="abc" onError={() => {}} />);
  fireEvent(screen.getByTestId('video-player'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
  expect(getProps('YoutubeIframe')).toMatchObject({
    useLocalHTML: true,
    baseUrlOverride: expect.stringMatching(/^https:/),
    height: 180,
  });
});
