import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Pressable} from 'react-native';

import {
  getWorldSize,
  listGridLines,
  MAX_ZOOM,
  projectCoordinates,
  unprojectPoint,
  type Coordinates,
  type MapCamera,
} from 'features/courts';
import type {MapViewProps} from 'services/map';
import {
  getCountryOutlines,
  OUTLINE_MAP_PAINT,
} from 'services/map/countryOutlines';

const WHEEL_PIXELS_PER_ZOOM = 300;

let landPath: string | undefined;

/** Path data in world units, from 0 to 1. */
function formatPath(lines: number[][][]): string {
  return lines
    .map(line => {
      const points = line.map(([longitude, latitude]) => {
        const {x, y} = projectCoordinates({latitude, longitude});
        return `${x} ${y}`;
      });
      return `M${points.join('L')}`;
    })
    .join('');
}

/** Draws the outlines and the grid of the Android map. Dragging pans it and the wheel zooms it. */
export function SvgMapView({
  size,
  targetCamera,
  markers,
  onCameraChange,
}: MapViewProps): ReactElement {
  const [camera, setCamera] = useState<MapCamera>(targetCamera);
  const pointerRef = useRef({x: 0, y: 0});
  useEffect(() => setCamera(targetCamera), [targetCamera]);
  useEffect(() => onCameraChange(camera), [camera, onCameraChange]);

  landPath ??= formatPath(getCountryOutlines().coordinates.flat());
  const worldSize = getWorldSize(camera.zoom);
  const center = projectCoordinates(camera.center);
  const left = center.x * worldSize - size.width / 2;
  const top = center.y * worldSize - size.height / 2;

  function getPosition(coordinates: Coordinates): {left: number; top: number} {
    const {x, y} = projectCoordinates(coordinates);
    return {left: x * worldSize - left, top: y * worldSize - top};
  }

  return (
    <div
      style={{...size, position: 'relative', overflow: 'hidden'}}
      onWheel={({deltaY}) => {
        const zoom = camera.zoom - deltaY / WHEEL_PIXELS_PER_ZOOM;
        setCamera({...camera, zoom: Math.max(0, Math.min(MAX_ZOOM, zoom))});
      }}>
      <svg
        aria-hidden
        {...size}
        style={{background: OUTLINE_MAP_PAINT.seaColor, touchAction: 'none'}}
        onPointerDown={({clientX, clientY}) => {
          pointerRef.current = {x: clientX, y: clientY};
        }}
        onPointerMove={({buttons, clientX, clientY}) => {
          if (buttons === 0) {
            return;
          }
          const x = center.x - (clientX - pointerRef.current.x) / worldSize;
          const y = center.y - (clientY - pointerRef.current.y) / worldSize;
          pointerRef.current = {x: clientX, y: clientY};
          setCamera({...camera, center: unprojectPoint({x, y})});
        }}>
        <g transform={`translate(${-left} ${-top}) scale(${worldSize})`}>
          <path
            d={landPath}
            fill={OUTLINE_MAP_PAINT.landColor}
            stroke={OUTLINE_MAP_PAINT.borderColor}
            vectorEffect="non-scaling-stroke"
          />
          <path
            d={formatPath(listGridLines(camera, size))}
            stroke={OUTLINE_MAP_PAINT.gridColor}
            opacity={OUTLINE_MAP_PAINT.gridOpacity}
            vectorEffect="non-scaling-stroke"
          />
        </g>
      </svg>
      {markers.map(marker => (
        <div
          key={marker.id}
          style={{
            ...getPosition(marker.coordinates),
            position: 'absolute',
            transform: 'translate(-50%, -50%)',
          }}>
          <Pressable
            role="button"
            aria-label={marker.label}
            onPress={marker.onPress}>
            {marker.content}
          </Pressable>
        </div>
      ))}
    </div>
  );
}
