import { setTelemetryEnabled } from '@rnmapbox/maps';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { applyLocale } from '../../locales/i18n';
import { createMapView } from './createMapView';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  CircleLayer: 'CircleLayer',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  ShapeSource: 'ShapeSource',
  SymbolLayer: 'SymbolLayer',
  setAccessToken: async (token) => token,
  setTelemetryEnabled: jest.fn(),
}));
jest.mock('./MapPin', () => 'MapPin');

const SOUTH = { lat: 43.65, lng: -79.38 };
const NORTH = { lat: 43.77, lng: -79.41 };
const MARKERS = [
  { id: 'south', label: '龙城酒楼', ...SOUTH },
  { id: 'north', label: '大统华', ...NORTH },
];
const CELLS = [
  { id: 'south', count: 3, ...SOUTH },
  { id: 'north', count: 5, ...NORTH },
];

const MapView = createMapView({ mapboxAccessToken: 'pk.token' });
const handler = jest.fn();

const getElement = (type) => screen.UNSAFE_getByType(type);
const getFeatures = () => getElement('ShapeSource').props.shape.features;

const getClusterLeaves = async (_cluster, limit, offset) => ({
  features: getFeatures().slice(offset, offset + limit),
});

const renderMap = (props) =>
  render(<MapView center={SOUTH} {...props} />, { createNodeMock: () => ({ getClusterLeaves }) });

const pressFeatures = (features, { lat, lng }) =>
  getElement('ShapeSource').props.onPress({
    features,
    coordinates: { latitude: lat, longitude: lng },
  });

beforeEach(() => handler.mockClear());

test('reports unavailable, with no native map, when there is no token', () => {
  const MapViewWithoutToken = createMapView({});

  render(<MapViewWithoutToken center={SOUTH} onUnavailable={handler} />);

  expect(handler).toHaveBeenCalledTimes(1);
  expect(screen.toJSON()).toBeNull();
});

test('reports unavailable when the first load fails', () => {
  renderMap({ onUnavailable: handler });

  fireEvent(getElement('MapView'), 'mapLoadingError');

  expect(handler).toHaveBeenCalledTimes(1);
});

test('ignores a tile error after the map has loaded', () => {
  renderMap({ onUnavailable: handler });
  fireEvent(getElement('MapView'), 'didFinishLoadingMap');

  fireEvent(getElement('MapView'), 'mapLoadingError');

  expect(handler).not.toHaveBeenCalled();
});

test('disables Mapbox telemetry', async () => {
  await waitFor(() => expect(setTelemetryEnabled).toHaveBeenCalledWith(false));
});

test.each([
  ['zh', 'simplified', 'zh-Hans'],
  ['zh', 'traditional', 'zh-Hant'],
  ['en', 'simplified', 'en'],
])(
  'labels the map for language %s and %s script with locale %s',
  async (language, chineseScript, expectedLocale) => {
    await applyLocale({ language, chineseScript });

    renderMap();

    expect(getElement('MapView').props.localizeLabels).toEqual({ locale: expectedLocale });
  },
);

test('passes coordinates to Mapbox longitude first', () => {
  renderMap({ markers: MARKERS, pin: SOUTH });

  expect(getElement('Camera').props.centerCoordinate).toEqual([-79.38, 43.65]);
  expect(getElement('MarkerView').props.coordinate).toEqual([-79.38, 43.65]);
  expect(getFeatures()[0].geometry.coordinates).toEqual([-79.38, 43.65]);
});

test('keeps the camera when a re-render passes an equal center', () => {
  renderMap();
  const { centerCoordinate } = getElement('Camera').props;

  screen.rerender(<MapView center={{ ...SOUTH }} />);

  expect(getElement('Camera').props.centerCoordinate).toBe(centerCoordinate);
});

test('reports the pressed position as the new pin', () => {
  renderMap({ onPinChange: handler });

  fireEvent.press(getElement('MapView'), { geometry: { coordinates: [-79.41, 43.77] } });

  expect(handler).toHaveBeenCalledWith(NORTH);
});

test('reports the marker nearest to a press that covers several', () => {
  renderMap({ markers: MARKERS, onMarkerPress: handler });

  pressFeatures(getFeatures(), NORTH);

  expect(handler).toHaveBeenCalledWith('north');
});

test('reports the id of a pressed cell', async () => {
  renderMap({ cells: CELLS, onCellsPress: handler });

  await pressFeatures([getFeatures()[0]], SOUTH);

  expect(handler).toHaveBeenCalledWith(['south']);
});

test('reports every cell id of a pressed cluster', async () => {
  renderMap({ cells: CELLS, onCellsPress: handler });
  const cluster = { ...getFeatures()[0], properties: { cluster: true, point_count: 2, count: 8 } };

  await pressFeatures([cluster], SOUTH);

  expect(handler).toHaveBeenCalledWith(['south', 'north']);
});
