import fc from 'fast-check';

import {buildCourt} from 'test/builders/people';

import {
  createPinIndex,
  frameCoordinates,
  getClusterCamera,
  getMapBounds,
  getMapScale,
} from '.';

const SIZE = {width: 360, height: 400};
const MADRID = {latitude: 40.42, longitude: -3.7};
const NORTH_MADRID = {latitude: 40.48, longitude: -3.69};
const VALENCIA = {latitude: 39.47, longitude: -0.33};
const SPAIN_CAMERA = frameCoordinates([MADRID, NORTH_MADRID, VALENCIA], SIZE);

function listPinNames(pins: {courts: {name: string}[]}[]) {
  return pins.map(pin => pin.courts.map(({name}) => name).join('+')).sort();
}

test('the framing camera shows every position', () => {
  const coordinates = fc.record({
    latitude: fc.double({min: -55, max: 70, noNaN: true}),
    longitude: fc.double({min: -80, max: 80, noNaN: true}),
  });
  fc.assert(
    fc.property(fc.array(coordinates, {minLength: 1}), positions => {
      const camera = frameCoordinates(positions, SIZE);
      const [west, south, east, north] = getMapBounds(camera, SIZE);
      expect(
        positions.filter(
          ({latitude, longitude}) =>
            longitude < west ||
            longitude > east ||
            latitude < south ||
            latitude > north,
        ),
      ).toEqual([]);
    }),
    {seed: 1},
  );
});

test('positions on both sides of the antimeridian are framed across it', () => {
  const positions = [176, -172].map(longitude => ({latitude: -17, longitude}));

  expect(frameCoordinates(positions, SIZE).center.longitude).toBeCloseTo(-178);
});

test('one court is framed with its surroundings', () => {
  expect(frameCoordinates([MADRID], SIZE).zoom).toBe(12);
});

describe('pins', () => {
  const pinIndex = createPinIndex([
    buildCourt('Centre', MADRID),
    {...buildCourt('North', NORTH_MADRID), matchCount: 3},
    buildCourt('Coast', VALENCIA),
    buildCourt('Rooftop'),
  ]);
  const spainPins = pinIndex.listPins(SPAIN_CAMERA, SIZE);

  test('nearby courts form a cluster, the most played first', () => {
    expect(listPinNames(spainPins)).toEqual(['Coast', 'North+Centre']);
  });

  test('the camera of a cluster splits it', () => {
    const cluster = spainPins.find(pin => pin.courts.length > 1)!;

    const camera = getClusterCamera(cluster, SIZE)!;

    expect(listPinNames(pinIndex.listPins(camera, SIZE))).toEqual([
      'Centre',
      'North',
    ]);
  });

  test('courts at one position have no camera that splits them', () => {
    const [cluster] = createPinIndex([
      buildCourt('Court 1', MADRID),
      buildCourt('Court 2', MADRID),
    ]).listPins(SPAIN_CAMERA, SIZE);

    expect(getClusterCamera(cluster, SIZE)).toBeNull();
  });
});

// At zoom 10, a point covers 76.44 m on the equator and half of that at 60 degrees.
test.each([
  [0, 10, true, {distance: 5, unit: 'km', width: 65.41}],
  [60, 10, true, {distance: 2, unit: 'km', width: 52.33}],
  [0, 14, true, {distance: 200, unit: 'm', width: 41.86}],
  [0, 10, false, {distance: 2, unit: 'mi', width: 42.11}],
])(
  'the scale at latitude %i and zoom %i with isMetric %s is %o',
  (latitude, zoom, isMetric, expected) => {
    expect(
      getMapScale({center: {latitude, longitude: 0}, zoom}, isMetric),
    ).toEqual({...expected, width: expect.closeTo(expected.width, 1)});
  },
);
