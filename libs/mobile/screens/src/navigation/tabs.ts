import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';

export const TABS = [
  { name: 'ArchiveTab', firstRoute: 'Home', labelKey: 'archive', icon: LayoutGrid },
  { name: 'RemindersTab', firstRoute: 'Reminders', labelKey: 'reminders', icon: Bell },
  { name: 'CleanupTab', firstRoute: 'Cleanup', labelKey: 'cleanup', icon: Sparkles },
  { name: 'SettingsTab', firstRoute: 'Settings', labelKey: 'settings', icon: Settings },
] as const;
