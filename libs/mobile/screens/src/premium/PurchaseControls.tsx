import { useIsPremium } from '@snipstow/core';
import { hasErrorCode } from '@snipstow/domain';
import { usePurchaseFlow, type PurchaseFlow } from '@snipstow/feature-billing';
import { Button, Text } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../components/ButtonRow';
import { PurchaseNotice } from './PurchaseNotice';

export interface PurchaseControlsProps {
  /** Adds the button that closes the upgrade prompt. */
  onClose?: () => void;
}

export function PurchaseControls({ onClose }: PurchaseControlsProps): React.JSX.Element {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const flow = usePurchaseFlow();
  const notice = <PurchaseNotice outcome={flow.outcome} error={flow.error} />;
  const isStoreUnavailable = hasErrorCode(flow.error, 'storeUnavailable');

  if (onClose && (isPremium || isStoreUnavailable)) {
    return (
      <>
        {notice}
        {!isPremium && (
          <Text variant="label" color="secondaryText" isCentered>
            {t('premium.makeRoom')}
          </Text>
        )}
        <Button label={t('common.done')} onPress={onClose} />
      </>
    );
  }
  if (isStoreUnavailable) return notice;

  return (
    <>
      {notice}
      {!isPremium && <PurchaseButton flow={flow} />}
      <ButtonRow>
        <Button
          label={t('premium.restore')}
          variant={isPremium ? 'secondary' : 'plain'}
          isLoading={flow.runningAction === 'restore'}
          isDisabled={flow.runningAction === 'purchase'}
          onPress={() => flow.startAction('restore')}
        />
        {onClose && <Button label={t('premium.notNow')} variant="plain" onPress={onClose} />}
      </ButtonRow>
    </>
  );
}

/** A purchase is offered only with its price. */
function PurchaseButton({ flow }: { flow: PurchaseFlow }): React.JSX.Element {
  const { t } = useTranslation();
  const { product, isLoadingProduct, runningAction } = flow;
  const isDisabled = runningAction === 'restore';

  if (product === undefined && !isLoadingProduct) {
    return <Button label={t('common.retry')} isDisabled={isDisabled} onPress={flow.retry} />;
  }
  return (
    <Button
      label={
        product ? t('premium.purchase', { price: product.displayPrice }) : t('premium.loadingPrice')
      }
      variant="premium"
      isLoading={isLoadingProduct || runningAction === 'purchase'}
      isDisabled={isDisabled}
      onPress={() => flow.startAction('purchase')}
    />
  );
}
