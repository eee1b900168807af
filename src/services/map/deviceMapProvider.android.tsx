import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  type CameraRef,
  type LngLat,
  type StyleSpecification,
} from '@maplibre/maplibre-react-native';
import {memo, useRef, useState, type ReactElement} from 'react';

import {listGridLines, MAX_ZOOM, type Coordinates} from 'features/courts';

import type {MapProvider, MapViewProps} from '.';
import {getCountryOutlines, OUTLINE_MAP_PAINT} from './countryOutlines';
import {MarkerContent} from './MarkerContent';
import {useCameraMove} from './useCameraMove';

/** It names no tile, glyph or sprite server, so the map makes no request. */
const MAP_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [
    {
      id: 'sea',
      type: 'background',
      paint: {'background-color': OUTLINE_MAP_PAINT.seaColor},
    },
  ],
};

function getLngLat({latitude, longitude}: Coordinates): LngLat {
  return [longitude, latitude];
}

// `GeoJSONSource` serializes its data on every render.
const Countries = memo(function CountriesContent() {
  return (
    <GeoJSONSource id="countries" data={getCountryOutlines()}>
      <Layer
        id="land"
        type="fill"
        paint={{'fill-color': OUTLINE_MAP_PAINT.landColor}}
      />
      <Layer
        id="borders"
        type="line"
        paint={{'line-color': OUTLINE_MAP_PAINT.borderColor}}
      />
    </GeoJSONSource>
  );
});

function OutlineMapView({
  size,
  targetCamera,
  moveDurationMs,
  markers,
  onCameraChange,
}: MapViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [gridCamera, setGridCamera] = useState(targetCamera);

  useCameraMove(targetCamera, () =>
    cameraRef.current?.easeTo({
      center: getLngLat(targetCamera.center),
      zoom: targetCamera.zoom,
      duration: moveDurationMs,
    }),
  );

  return (
    <Map
      style={size}
      mapStyle={MAP_STYLE}
      // A surface view ignores the rounded corners of its parent.
      androidView="texture"
      logo={false}
      attribution={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onRegionDidChange={({nativeEvent: {center, zoom}}) => {
        const camera = {
          center: {latitude: center[1], longitude: center[0]},
          zoom,
        };
        setGridCamera(camera);
        onCameraChange(camera);
      }}>
      <Camera
        ref={cameraRef}
        maxZoom={MAX_ZOOM}
        initialViewState={{
          center: getLngLat(targetCamera.center),
          zoom: targetCamera.zoom,
        }}
      />
      <Countries />
      <GeoJSONSource
        id="grid"
        data={{
          type: 'MultiLineString',
          coordinates: listGridLines(gridCamera, size),
        }}>
        <Layer
          id="gridLines"
          type="line"
          paint={{
            'line-color': OUTLINE_MAP_PAINT.gridColor,
            'line-opacity': OUTLINE_MAP_PAINT.gridOpacity,
          }}
        />
      </GeoJSONSource>
      {markers.map(marker => (
        <Marker
          key={marker.id}
          id={marker.id}
          lngLat={getLngLat(marker.coordinates)}
          onPress={marker.onPress}>
          <MarkerContent marker={marker} />
        </Marker>
      ))}
    </Map>
  );
}

export function createDeviceMapProvider(): MapProvider {
  return {MapView: OutlineMapView};
}
