import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform, Text} from 'react-native';

import type {MapViewProps} from 'services/map';
import {createDeviceMapProvider} from 'services/map/deviceMapProvider';

const mockMoveCamera = jest.fn();

/** A host view that keeps its props, with `methods` on its ref. */
function mockCreateView(testID: string, methods = {}) {
  const {createElement, useImperativeHandle} = require('react');
  return ({ref, ...props}: {ref?: unknown}) => {
    useImperativeHandle(ref, () => methods);
    return createElement('NativeView', {...props, testID});
  };
}

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: mockCreateView('map', {
    animateToRegion: (...values: unknown[]) => mockMoveCamera(...values),
  }),
  Marker: mockCreateView('marker'),
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: mockCreateView('map'),
  Camera: mockCreateView('camera', {
    easeTo: (...values: unknown[]) => mockMoveCamera(...values),
  }),
  GeoJSONSource: mockCreateView('source'),
  Layer: mockCreateView('layer'),
  Marker: mockCreateView('marker'),
}));

const {MapView} = createDeviceMapProvider();
const CENTER = {latitude: 40, longitude: -3};

// At zoom 3, the world is 4096 points wide, so 512 points show 45 degrees.
const LIBRARY = Platform.select({
  ios: {
    eventName: 'regionChangeComplete',
    event: {...CENTER, latitudeDelta: 34, longitudeDelta: 45},
    moveArguments: [
      {
        ...CENTER,
        latitudeDelta: expect.closeTo(34, 0),
        longitudeDelta: expect.closeTo(45),
      },
      400,
    ],
    markerProps: {coordinate: CENTER},
  } as Record<string, unknown>,
  default: {
    eventName: 'regionDidChange',
    event: {nativeEvent: {center: [-3, 40], zoom: 3, bearing: 0, pitch: 0}},
    moveArguments: [{center: [-3, 40], zoom: 3, duration: 400}],
    markerProps: {lngLat: [-3, 40]},
  },
});

function renderMap() {
  const props: MapViewProps = {
    size: {width: 512, height: 512},
    targetCamera: {center: CENTER, zoom: 8},
    moveDurationMs: 400,
    markers: [
      {
        id: 'court-1',
        coordinates: CENTER,
        label: 'Riverside',
        content: <Text>Riverside</Text>,
        onPress: jest.fn(),
      },
    ],
    onCameraChange: jest.fn(),
  };
  render(<MapView {...props} />);
  return props;
}

beforeEach(() => mockMoveCamera.mockClear());

test('the end of a gesture is reported as a camera', () => {
  const {onCameraChange} = renderMap();

  fireEvent(
    screen.getByTestId('map'),
    String(LIBRARY.eventName),
    LIBRARY.event,
  );

  expect(onCameraChange).toHaveBeenCalledWith({center: CENTER, zoom: 3});
});

test('a new target camera moves the map once', () => {
  const props = renderMap();
  const targetCamera = {center: CENTER, zoom: 3};

  screen.rerender(<MapView {...props} targetCamera={targetCamera} />);
  screen.rerender(
    <MapView {...props} targetCamera={targetCamera} size={{...props.size}} />,
  );

  expect(mockMoveCamera.mock.calls).toEqual([LIBRARY.moveArguments]);
});

test('a marker has its position and press handler', () => {
  const {markers} = renderMap();

  expect(screen.getByTestId('marker').props).toMatchObject({
    ...(LIBRARY.markerProps as object),
    onPress: markers[0].onPress,
  });
});

test('a marker’s content is a labelled button for screen readers', () => {
  renderMap();

  expect(screen.getByRole('button', {name: 'Riverside'})).toBeOnTheScreen();
});
