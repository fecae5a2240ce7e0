// Each package.json declares its layer in `nx.tags`.
const ALLOWED_LAYERS = {
  app: ['screens', 'native', 'core'],
  screens: ['feature', 'items', 'core', 'domain', 'ui', 'design-tokens'],
  feature: ['items', 'database', 'core', 'domain'],
  items: ['database', 'core', 'domain'],
  database: ['core', 'domain'],
  native: ['thumbnail', 'core', 'domain'],
  thumbnail: ['core', 'domain'],
  core: ['domain'],
  domain: [],
  ui: ['design-tokens'],
  'design-tokens': [],
  development: ['*'],
};

export const depConstraints = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  sourceTag: `layer:${layer}`,
  onlyDependOnLibsWithTags: allowedLayers.map((allowedLayer) => `layer:${allowedLayer}`),
}));
