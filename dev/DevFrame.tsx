import type { PropsWithChildren } from 'react';
import { parseLength } from '../src/core/forms/fields';
import { useWatch } from '../src/hooks/useWatch';
import { importDatabase } from './importDatabase';
import { RIG_SWITCHES, type Rig, type RigSwitch } from './standIns/Rig';

/** In a window as narrow as a phone or a tablet, the app has it all. */
const CSS = `
.desk, .phone { display: flex; flex: 1; min-width: 0; height: 100%; overflow: hidden; }
.phone { position: relative; flex-direction: column; background: #f0f0f0; }
.panel { display: none; }
@media (min-width: 900px) {
  .desk { justify-content: center; align-items: center; gap: 40px; background: #263238; }
  .phone { flex: 0 0 390px; max-height: 844px; border-radius: 18px; }
  .panel { display: grid; gap: 8px; width: 250px; max-height: 100%; overflow: auto; color: #fff; font: 14px system-ui; }
  .panel button, .panel input[type='text'] { box-sizing: border-box; width: 100%; padding: 6px; }
}`;

function Switch({ rig, name }: { rig: Rig; name: RigSwitch }) {
  const isOn = useWatch(rig.changed, () => rig.is(name));
  return (
    <label>
      <input type="checkbox" checked={isOn} onChange={() => rig.set(name, !isOn)} /> {RIG_SWITCHES[name]}
    </label>
  );
}

/** A phone-sized frame for the app, with the panel that drives the stand-ins beside it. */
export function DevFrame({ rig, children }: PropsWithChildren<{ rig: Rig }>) {
  function dropLink(seconds: number) {
    rig.set('outOfRange', true);
    setTimeout(() => rig.set('outOfRange', false), seconds * 1000);
  }

  return (
    <div className="desk">
      <style>{CSS}</style>
      <main className="phone">{children}</main>
      <aside className="panel" aria-label="Dev panel">
        <h2>Dev panel</h2>
        <button onClick={() => rig.pressed.emit()}>Press the Bluetooth gauge’s trigger</button>
        <label>
          Its plunger in mm (empty: turning)
          <input type="text" onChange={({ target }) => rig.setReading(parseLength(target.value, 'mm').value ?? null)} />
        </label>
        {[4, 15].map((seconds) => (
          <button key={seconds} onClick={() => dropLink(seconds)}>
            Drop the link for {seconds} s
          </button>
        ))}
        {(Object.keys(RIG_SWITCHES) as RigSwitch[]).map((name) => (
          <Switch key={name} rig={rig} name={name} />
        ))}
        <label>
          What dictation hears
          <input type="text" defaultValue={rig.speech} onChange={({ target }) => rig.setSpeech(target.value)} />
        </label>
        <label>
          Replace the database with an export
          <input type="file" onChange={({ target }) => target.files?.[0] && importDatabase(target.files[0])} />
        </label>
      </aside>
    </div>
  );
}
