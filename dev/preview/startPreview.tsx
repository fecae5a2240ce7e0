import { createRoot } from 'react-dom/client';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { loadScenario } from '../samples/loadScenario';
import { SCENARIOS, type ScenarioName } from '../samples/scenarios';
import { changeOptions, startApplyingOptions } from './applyOptions';
import { clearBrowserStorage, keyValueStore } from './browserStorage';
import { createPreviewServices, type PreviewServices } from './createPreviewServices';
import { fetchSampleImage } from './fetchSampleImage';
import { applyFontScale } from './fontScale';
import { DEFAULT_OPTIONS, urlParametersSchema, type PreviewOptions } from './options';
import { Panel } from './Panel';
import { findPanelElement } from './phoneFrame';
import { installPolyfills } from './polyfills';

declare global {
  /** For Playwright and the browser console. It is defined once the scenario has loaded. */
  var preview: {
    services: PreviewServices;
    changeOptions: (changes: Partial<PreviewOptions>) => void;
  };
}

const SCENARIO_KEY = 'scenario';

function openServices(): Promise<PreviewServices> {
  const storage = createJSONStorage<PreviewOptions>(() => keyValueStore);
  return createPreviewServices(
    createStore(persist(() => DEFAULT_OPTIONS, { name: 'previewOptions', storage })),
  );
}

async function resetServices(scenarioName: ScenarioName): Promise<PreviewServices> {
  await clearBrowserStorage();
  const services = await openServices();
  await services.fileStore.writeSnapshot(() =>
    loadScenario(services, scenarioName, fetchSampleImage),
  );
  if (SCENARIOS[scenarioName].isPremium) services.optionsStore.setState({ billing: 'premium' });
  keyValueStore.setItem(SCENARIO_KEY, scenarioName);
  return services;
}

function renderPanel(services: PreviewServices, panelElement: HTMLElement): void {
  // The element outlives this window, and a React root cannot be created twice on one element.
  const container = panelElement.ownerDocument.createElement('div');
  panelElement.replaceChildren(container);
  createRoot(container).render(<Panel services={services} />);
  document.body.classList.add('framed');
}

export async function startPreview(rootElement: HTMLElement): Promise<void> {
  const isFirstVisit = keyValueStore.getItem(SCENARIO_KEY) === null;
  const { scenario = isFirstVisit ? 'demo' : null, ...options } = urlParametersSchema.parse(
    Object.fromEntries(new URLSearchParams(location.search)),
  );
  const [services, { App }] = await Promise.all([
    scenario === null ? openServices() : resetServices(scenario),
    import('@snipstow/screens'),
    ...Array.from(document.fonts, (font) => font.load()),
  ]);

  // A database fault ends on reload, because a phone-sized window has no panel to end it.
  services.optionsStore.setState({ database: 'succeed', ...options });
  history.replaceState(null, '', location.pathname);
  startApplyingOptions(services);
  installPolyfills();
  applyFontScale(Number(services.optionsStore.getState().fontScale));

  const panelElement = findPanelElement();
  if (panelElement !== null) renderPanel(services, panelElement);
  createRoot(rootElement).render(<App services={services} />);
  globalThis.preview = { services, changeOptions: (changes) => changeOptions(services, changes) };
}
