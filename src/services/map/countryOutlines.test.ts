import {getCountryOutlines} from './countryOutlines';

test('no outline jumps across the map at the antimeridian', () => {
  const rings = getCountryOutlines().coordinates.flat();

  const jumpingRings = rings.filter(ring =>
    ring.some(
      ([longitude], index) => Math.abs(longitude - ring.at(index - 1)![0]) > 90,
    ),
  );

  expect(rings.length).toBeGreaterThan(1000);
  expect(jumpingRings).toHaveLength(0);
});
