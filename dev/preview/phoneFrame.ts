// The phone's 844 px, its bezel and a margin.
const STAGE_HEIGHT = 900;

const wideWindowQuery = matchMedia('(min-width: 760px) and (min-height: 500px)');
wideWindowQuery.addEventListener('change', () => location.reload());

export function isWideWindow(): boolean {
  return wideWindowQuery.matches;
}

/** An iframe gives the app its own window, so sheets, dialogs and `Dimensions` fit the phone. */
export function showPhoneFrame(rootElement: HTMLElement): void {
  const template = document.querySelector<HTMLTemplateElement>('#phone-frame');
  if (template === null) throw new Error('index.html has no template with id phone-frame');
  template.content.querySelector('iframe')?.setAttribute('src', `/index.html${location.search}`);
  rootElement.replaceChildren(template.content);
  history.replaceState(null, '', '/');

  function fitPhone(): void {
    rootElement.style.setProperty('--phone-scale', `${Math.min(1, innerHeight / STAGE_HEIGHT)}`);
  }
  fitPhone();
  addEventListener('resize', fitPhone);
}

/** Returns the element beside the phone frame, or null when the app fills the window. */
export function findPanelElement(): HTMLElement | null {
  return frameElement?.ownerDocument.getElementById('panel') ?? null;
}
