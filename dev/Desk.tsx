import {useEffect, useRef, useState, type ReactElement} from 'react';

import type {Control, Controls} from './controls';
import {WatchFrame} from './watch/WatchFrame';

const CONTROL_POLL_INTERVAL_MS = 500;

function ControlRow({
  control,
  controls,
}: {
  control: Control;
  controls?: Controls;
}): ReactElement {
  if (control.type === 'action') {
    return (
      <button onClick={() => controls?.runAction(control.id)}>
        {control.label}
      </button>
    );
  }
  return (
    <label>
      {control.label}
      <select
        key={control.value}
        defaultValue={control.value}
        onChange={event => controls?.setChoice(control.id, event.target.value)}>
        {control.options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** The desktop page: the app in a phone frame, the watch, and the dev panel. */
export function Desk(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controlList, setControlList] = useState<Control[]>([]);
  const [isLandscape, setIsLandscape] = useState(false);
  const getControls = (): Controls | undefined =>
    frameRef.current?.contentWindow?.previewControls;

  // The frame creates new controls whenever it reloads.
  useEffect(() => {
    const timer = setInterval(
      () => setControlList(getControls()?.listControls() ?? []),
      CONTROL_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="desk">
      <div className={isLandscape ? 'phone landscape' : 'phone'}>
        <iframe ref={frameRef} title="Phone" src={`/${location.search}`} />
      </div>
      <WatchFrame />
      <div className="panel">
        <h1>Dev panel</h1>
        <button onClick={() => setIsLandscape(!isLandscape)}>Rotate</button>
        {controlList.map(control => (
          <ControlRow
            key={control.id}
            control={control}
            controls={getControls()}
          />
        ))}
      </div>
    </div>
  );
}
