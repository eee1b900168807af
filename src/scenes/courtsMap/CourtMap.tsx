import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {IconButton} from 'components/IconButton';
import {
  frameCoordinates,
  getClusterCamera,
  MAX_ZOOM,
  type MapCamera,
  type MapPin,
  type MapSize,
  type PinIndex,
  type PinnedCourt,
} from 'features/courts';
import {useServices} from 'hooks/useServices';
import {translate} from 'i18n';

import {PinView} from './PinView';
import {ScaleBar} from './ScaleBar';

const MOVE_DURATION_MS = 400;

type CourtMapProps = {
  /** Has at least one court. */
  pinIndex: PinIndex;
  size: MapSize;
  /** Called with one court, or with several that no zoom separates. */
  onSelect(courts: PinnedCourt[]): void;
};

function getPinLabel({courts}: MapPin): string {
  const {name} = courts[0];
  return courts.length === 1
    ? translate('courts.pinLabel', {name})
    : translate('courts.clusterLabel', {name, count: courts.length});
}

export function CourtMap({
  pinIndex,
  size,
  onSelect,
}: CourtMapProps): ReactElement {
  const {MapView} = useServices().map;
  const isMotionReduced = useReducedMotion();
  const frameAllCourts = (): MapCamera =>
    frameCoordinates(
      pinIndex.courts.map(court => court.coordinates),
      size,
    );
  const [targetCamera, setTargetCamera] = useState(frameAllCourts);
  const [camera, setCamera] = useState(targetCamera);

  function changeZoom(step: number): void {
    const zoom = Math.max(0, Math.min(MAX_ZOOM, camera.zoom + step));
    setTargetCamera({center: camera.center, zoom});
  }

  function selectPin(pin: MapPin): void {
    const clusterCamera = getClusterCamera(pin, size);
    if (clusterCamera) {
      setTargetCamera(clusterCamera);
    } else {
      onSelect(pin.courts);
    }
  }

  return (
    <>
      <MapView
        size={size}
        targetCamera={targetCamera}
        moveDurationMs={isMotionReduced ? 0 : MOVE_DURATION_MS}
        markers={pinIndex.listPins(camera, size).map(pin => ({
          id: pin.id,
          coordinates: pin.coordinates,
          label: getPinLabel(pin),
          content: <PinView pin={pin} />,
          onPress: () => selectPin(pin),
        }))}
        onCameraChange={setCamera}
      />
      <ScaleBar camera={camera} />
      <View className="absolute right-2 top-2 flex-row rounded-md border border-controlBorder bg-black/80">
        <IconButton
          icon={Minus}
          variant="plain"
          label={translate('courts.zoomOut')}
          onPress={() => changeZoom(-1)}
        />
        <IconButton
          icon={Plus}
          variant="plain"
          label={translate('courts.zoomIn')}
          onPress={() => changeZoom(1)}
        />
        <IconButton
          icon={Scan}
          variant="plain"
          label={translate('courts.showAll')}
          onPress={() => setTargetCamera(frameAllCourts())}
        />
      </View>
    </>
  );
}
