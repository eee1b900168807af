import {useRef, useState, type ReactElement} from 'react';

/** A large Wear OS screen, in dp. */
const SCREEN_SIZE = 227;

const SWITCHES = [
  {id: 'watchShape', label: 'Square screen', options: ['round', 'square']},
  {id: 'watchScreen', label: 'Always-on', options: ['active', 'always-on']},
  {id: 'watchSensors', label: 'Sensors denied', options: ['allowed', 'denied']},
];

/** The Wear OS app in its own frame. The dev panel's "Watch" list is the out-of-range switch. */
export function WatchFrame(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [choices, setChoices] = useState<Record<string, string>>({});
  const initialQuery = SWITCHES.map(({id, options}) => `${id}=${options[0]}`);
  const getControls = (): Window['previewControls'] =>
    frameRef.current?.contentWindow?.previewControls;

  function setChoice(id: string, option: string): void {
    getControls()?.setChoice(id, option);
    setChoices({...choices, [id]: option});
  }

  return (
    <div className="panel" style={{width: 'auto', flex: 'none'}}>
      <iframe
        ref={frameRef}
        title="Watch"
        src={`/?device=watch&${initialQuery.join('&')}`}
        style={{
          boxSizing: 'content-box',
          width: SCREEN_SIZE,
          height: SCREEN_SIZE,
          border: '8px solid #111',
          borderRadius: choices.watchShape === 'square' ? 24 : '50%',
        }}
      />
      {SWITCHES.map(({id, label, options}) => (
        <label key={id}>
          {label}
          <input
            type="checkbox"
            onChange={event =>
              setChoice(id, options[Number(event.target.checked)])
            }
          />
        </label>
      ))}
      <button onClick={() => getControls()?.runAction('watchRestart')}>
        Kill and reopen
      </button>
    </div>
  );
}
