import { useStore } from 'zustand';
import { SCENARIO_NAMES } from '../samples/scenarios';
import { changeOptions } from './applyOptions';
import { ClockSection } from './ClockSection';
import type { PreviewServices } from './createPreviewServices';
import { optionsSchema } from './options';

export interface PanelProps {
  services: PreviewServices;
}

const OPTION_LABELS = [
  ['camera', 'Camera'],
  ['cameraPhoto', 'Next photo'],
  ['cutout', 'Cutout'],
  ['notifications', 'Notifications'],
  ['billing', 'Billing'],
  ['sync', 'Cloud'],
  ['cloudAccount', 'Cloud account'],
  ['database', 'Database'],
  ['storage', 'Storage'],
  ['fontScale', 'Text scale'],
] as const;

export function Panel({ services }: PanelProps): React.JSX.Element {
  const options = useStore(services.optionsStore);

  function eraseCloud(): void {
    void services.syncStore.eraseCloud().then(services.appLifecycle.enterForeground);
  }

  return (
    <>
      <h1>Snipstow preview</h1>
      <h2>Reset to a scenario</h2>
      <div className="panel-buttons">
        {SCENARIO_NAMES.map((name) => (
          <button key={name} onClick={() => location.replace(`/index.html?scenario=${name}`)}>
            {name}
          </button>
        ))}
      </div>

      <h2>Stand-ins</h2>
      {OPTION_LABELS.map(([name, label]) => (
        <label key={name} className="panel-row">
          {label}
          <select
            value={options[name]}
            onChange={({ target }) => changeOptions(services, { [name]: target.value })}
          >
            {optionsSchema.shape[name].options.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <div className="panel-row">
        Cloud data
        <button onClick={eraseCloud}>Erase</button>
      </div>

      <ClockSection services={services} />
    </>
  );
}
