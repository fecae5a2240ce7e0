import { useIsPremium } from '@snipstow/core';
import { useEntitlementVerification } from '@snipstow/feature-billing';
import { useRemainingItemCountQuery } from '@snipstow/feature-items';
import { Sheet, SheetContent } from '@snipstow/ui';
import { useStore } from 'zustand';
import { useUiStores } from '../app/uiStores';
import { PremiumOverview } from './PremiumOverview';
import { PurchaseControls } from './PurchaseControls';

/** Keeps the entitlement verified, and shows the upgrade prompt above any screen. */
export function PremiumHost(): React.JSX.Element {
  const { upgradePromptStore } = useUiStores();
  const { isOpen } = useStore(upgradePromptStore);

  useEntitlementVerification();

  function closePrompt(): void {
    upgradePromptStore.setState({ isOpen: false });
  }

  return (
    <Sheet isOpen={isOpen} onClose={closePrompt}>
      <UpgradePrompt onClose={closePrompt} />
    </Sheet>
  );
}

function UpgradePrompt({ onClose }: { onClose: () => void }): React.JSX.Element {
  const isPremium = useIsPremium();
  const { data: remainingCount = 0 } = useRemainingItemCountQuery();
  // Restoring several discarded items can exceed the limit while some room remains.
  const limitHeading = remainingCount === 0 ? 'limitReached' : 'limitExceeded';

  return (
    <SheetContent>
      <PremiumOverview heading={isPremium ? 'active' : limitHeading} />
      <PurchaseControls onClose={onClose} />
    </SheetContent>
  );
}
