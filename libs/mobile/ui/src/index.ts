export {
  durationsMs,
  radii,
  shadows,
  spacing,
  tones,
  type ColorRole,
  type Tone,
} from '@snipstow/design-tokens';
export * from './content/Banner';
export * from './content/EmptyState';
export * from './content/Icon';
export * from './content/Illustration';
export * from './content/Pill';
export * from './content/ProgressBar';
export * from './content/SelectionMark';
export * from './content/Skeleton';
export * from './content/Text';
export * from './controls/ActionBar';
export * from './controls/Button';
export * from './controls/Chip';
export * from './controls/ChipLayouts';
export * from './controls/IconButton';
export * from './controls/Stepper';
export * from './controls/TextButton';
export * from './controls/Touchable';
export * from './fields/Field';
export * from './fields/SearchField';
export * from './fields/TextField';
export * from './fields/TextInput';
export * from './layout/Card';
export * from './layout/Footer';
export * from './layout/HeaderBar';
export * from './layout/Screen';
export * from './lists/ListGroup';
export * from './lists/ListRow';
export * from './lists/SectionHeader';
export * from './lists/SwitchRow';
export * from './metrics';
export * from './overlays/ConfirmationDialog';
export * from './overlays/Sheet';
export * from './overlays/SheetContent';
export { useIsSheetOpen } from './overlays/sheetContext';
export * from './overlays/SheetProvider';
export * from './overlays/Snackbar';
export * from './theme';
export * from './useAnnouncement';
export * from './useBackHandler';
