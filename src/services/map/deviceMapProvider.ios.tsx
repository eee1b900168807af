import {useRef, type ReactElement} from 'react';
import NativeMapView, {Marker, type Region} from 'react-native-maps';

import {
  getMapBounds,
  getZoom,
  type MapCamera,
  type MapSize,
} from 'features/courts';

import type {MapProvider, MapViewProps} from '.';
import {MarkerContent} from './MarkerContent';
import {useCameraMove} from './useCameraMove';

function getRegion(camera: MapCamera, size: MapSize): Region {
  const [west, south, east, north] = getMapBounds(camera, size);
  // MapKit raises an exception for a span above 180 by 360 degrees.
  return {
    ...camera.center,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(360, east - west),
  };
}

function AppleMapView({
  size,
  targetCamera,
  moveDurationMs,
  markers,
  onCameraChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);

  useCameraMove(targetCamera, () =>
    mapRef.current?.animateToRegion(
      getRegion(targetCamera, size),
      moveDurationMs,
    ),
  );

  return (
    <NativeMapView
      ref={mapRef}
      style={size}
      initialRegion={getRegion(targetCamera, size)}
      userInterfaceStyle="dark"
      mapType="mutedStandard"
      rotateEnabled={false}
      pitchEnabled={false}
      showsPointsOfInterests={false}
      onRegionChangeComplete={({latitude, longitude, longitudeDelta}) =>
        onCameraChange({
          center: {latitude, longitude},
          zoom: getZoom(longitudeDelta, size.width),
        })
      }>
      {markers.map(marker => (
        <Marker
          key={marker.id}
          coordinate={marker.coordinates}
          onPress={marker.onPress}>
          <MarkerContent marker={marker} />
        </Marker>
      ))}
    </NativeMapView>
  );
}

export function createDeviceMapProvider(): MapProvider {
  return {MapView: AppleMapView};
}
