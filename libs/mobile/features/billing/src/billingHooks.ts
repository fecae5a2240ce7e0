import { useIsPremium, useServices, type Product } from '@snipstow/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  loadProduct,
  purchasePremium,
  restorePurchase,
  verifyEntitlement,
  type BillingOutcome,
} from './entitlement';

const BILLING_KEY = ['billing'];

const ACTIONS = { purchase: purchasePremium, restore: restorePurchase };

type BillingAction = keyof typeof ACTIONS;

export interface PurchaseFlow {
  product: Product | undefined;
  isLoadingProduct: boolean;
  runningAction: BillingAction | null;
  /** The result of the last action, until a verification contradicts it. */
  outcome: BillingOutcome | null;
  error: Error | null;
  startAction: (action: BillingAction) => void;
  retry: () => void;
}

function refetchBillingQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: BILLING_KEY }, { cancelRefetch: false });
}

function useVerificationQuery(): UseQueryResult<null> {
  const services = useServices();
  return useQuery({
    queryKey: [...BILLING_KEY, 'verification'],
    queryFn: async () => {
      await verifyEntitlement(services);
      return null;
    },
    refetchOnMount: 'always',
  });
}

/** Verifies the entitlement at launch and on each foreground. */
export function useEntitlementVerification(): void {
  const { appLifecycle } = useServices();
  const queryClient = useQueryClient();

  useVerificationQuery();
  useEffect(
    () => appLifecycle.subscribeToForeground(() => refetchBillingQueries(queryClient)),
    [appLifecycle, queryClient],
  );
}

/** Verifies the entitlement on mount, loads the price, and runs one store action at a time. */
export function usePurchaseFlow(): PurchaseFlow {
  const services = useServices();
  const queryClient = useQueryClient();
  const isPremium = useIsPremium();
  const verificationQuery = useVerificationQuery();
  const productQuery = useQuery({
    queryKey: [...BILLING_KEY, 'product'],
    queryFn: () => loadProduct(services),
    enabled: !isPremium,
  });
  const mutation = useMutation({
    mutationKey: BILLING_KEY,
    mutationFn: (action: BillingAction) => ACTIONS[action](services),
    meta: { showsErrorInline: true },
    onSuccess: (outcome) => {
      if (grantsPremium(outcome)) services.haptics.playEffect('success');
    },
  });
  const queryError = verificationQuery.error ?? (isPremium ? null : productQuery.error);
  const hasCurrentOutcome = mutation.isSuccess && grantsPremium(mutation.data) === isPremium;

  return {
    product: productQuery.data,
    isLoadingProduct: productQuery.isLoading,
    runningAction: mutation.isPending ? mutation.variables : null,
    outcome: hasCurrentOutcome ? mutation.data : null,
    error: mutation.isIdle ? queryError : mutation.error,
    startAction(action) {
      if (queryClient.isMutating({ mutationKey: BILLING_KEY }) === 0) mutation.mutate(action);
    },
    retry() {
      mutation.reset();
      refetchBillingQueries(queryClient);
    },
  };
}

function grantsPremium(outcome: BillingOutcome): boolean {
  return outcome === 'purchased' || outcome === 'restored';
}
