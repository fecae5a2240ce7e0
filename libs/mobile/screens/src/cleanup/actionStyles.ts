import type { CleanupAction } from '@snipstow/feature-cleanup';
import type { IconComponent, Tone } from '@snipstow/ui';
import Check from 'lucide-react-native/icons/check';
import FolderInput from 'lucide-react-native/icons/folder-input';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash-2';

export const ACTION_STYLES = {
  discard: { icon: Trash, tone: 'danger' },
  skip: { icon: SkipForward, tone: 'neutral' },
  move: { icon: FolderInput, tone: 'neutral' },
  keep: { icon: Check, tone: 'success' },
} as const satisfies Record<CleanupAction, { icon: IconComponent; tone: Tone }>;
