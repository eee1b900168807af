import {feature} from 'topojson-client';

import {colors} from 'theme/tokens';

type Topology = Parameters<typeof feature>[0];
type Countries = GeoJSON.FeatureCollection<
  GeoJSON.Polygon | GeoJSON.MultiPolygon
>;

export const OUTLINE_MAP_PAINT = {
  seaColor: colors.background,
  landColor: colors.card,
  borderColor: colors.sunlightTextSecondary,
  gridColor: colors.white,
  gridOpacity: 0.05,
};

/** Its ring encloses the pole, which Web Mercator cannot draw. */
const ANTARCTICA_ID = '010';

let outlines: GeoJSON.MultiPolygon | undefined;

/** Continues a ring past ±180 degrees, where its jump would draw a line across a flat map. */
function unwrapRing(ring: GeoJSON.Position[]): GeoJSON.Position[] {
  let previousLongitude = ring[0][0];
  return ring.map(([longitude, latitude]) => {
    previousLongitude =
      longitude + 360 * Math.round((previousLongitude - longitude) / 360);
    return [previousLongitude, latitude];
  });
}

function loadCountryOutlines(): GeoJSON.MultiPolygon {
  // Required here, so that launch does not evaluate the 756 KB file.
  const topology: Topology = require('world-atlas/countries-50m.json');
  const {features} = feature(topology, topology.objects.countries) as Countries;
  return {
    type: 'MultiPolygon',
    coordinates: features
      .filter(({id}) => id !== ANTARCTICA_ID)
      .flatMap(({geometry}) =>
        geometry.type === 'Polygon'
          ? [geometry.coordinates]
          : geometry.coordinates,
      )
      .map(polygon => polygon.map(unwrapRing)),
  };
}

/** Natural Earth's 1:50m countries (public domain), as packaged by world-atlas. */
export function getCountryOutlines(): GeoJSON.MultiPolygon {
  outlines ??= loadCountryOutlines();
  return outlines;
}
