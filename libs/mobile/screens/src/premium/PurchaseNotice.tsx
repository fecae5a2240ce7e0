import { getErrorMessage, useServices } from '@snipstow/core';
import { toLocalDate } from '@snipstow/domain';
import type { BillingOutcome, PurchaseFlow } from '@snipstow/feature-billing';
import { Banner, type BannerProps } from '@snipstow/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatDate } from '../format/dates';

const OUTCOME_STYLES = {
  purchased: { tone: 'success', icon: CircleCheck },
  restored: { tone: 'success', icon: CircleCheck },
  pending: { tone: 'warning', icon: Hourglass },
  cancelled: { tone: 'neutral' },
  nothingToRestore: { tone: 'neutral' },
} satisfies Record<BillingOutcome, Pick<BannerProps, 'tone' | 'icon'>>;

export type PurchaseNoticeProps = Pick<PurchaseFlow, 'outcome' | 'error'>;

/** Reports the store's last answer. After a failure, it also states the unchanged entitlement. */
export function PurchaseNotice({ outcome, error }: PurchaseNoticeProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { premium, verifiedAt } = useStore(useServices().entitlementStore);

  if (outcome !== null) {
    return <Banner {...OUTCOME_STYLES[outcome]} message={t(`premium.outcomes.${outcome}`)} />;
  }
  if (error === null) return null;

  const entitlementText =
    premium && verifiedAt !== null
      ? t('premium.stillPremium', { date: formatDate(toLocalDate(verifiedAt)) })
      : t('premium.stillFree');
  return (
    <Banner icon={TriangleAlert} message={`${getErrorMessage(t, error)} ${entitlementText}`} />
  );
}
