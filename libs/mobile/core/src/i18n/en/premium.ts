import { FREE_ITEM_LIMIT } from '@snipstow/domain';

export const premium = {
  name: 'Snipstow Premium',
  active: 'Active',
  summary: 'Unlimited items, full-size photos',
  upgrade: 'Upgrade',
  usage: `{{count, number}} of ${FREE_ITEM_LIMIT} free items used`,
  remaining_zero: `All ${FREE_ITEM_LIMIT} free items are used`,
  remaining_one: 'Room for {{count}} more item',
  remaining_other: 'Room for {{count}} more items',
  headings: {
    offer: {
      title: 'Room for everything',
      message: 'From the first drawer to the whole home.',
    },
    limitReached: {
      title: `You've reached ${FREE_ITEM_LIMIT} items`,
      message: "Everything you've saved stays. Premium makes room for the rest.",
    },
    limitExceeded: {
      title: `That would pass ${FREE_ITEM_LIMIT} items`,
      message: 'Choose fewer, or let Premium make room for them all.',
    },
    active: {
      title: 'You have Premium',
      message: 'Thank you for supporting Snipstow.',
    },
  },
  benefits: {
    items: 'Unlimited items',
    sync: {
      iCloud: 'Sync through your own iCloud',
      googleDrive: 'Sync through your own Google Drive',
    },
    photos: 'Full-size original photos',
  },
  purchase: 'Get Premium · {{price}}',
  loadingPrice: 'Loading the price',
  restore: 'Restore purchase',
  notNow: 'Not now',
  outcomes: {
    purchased: "Purchase complete. You're all set.",
    cancelled: "Purchase cancelled. You weren't charged, and you're still on the free version.",
    pending:
      "Your purchase is waiting for approval. You're on the free version until the store confirms it.",
    restored: 'Your purchase is restored.',
    nothingToRestore:
      "No purchase found. Check that you're signed in to the store account that bought Premium.",
  },
  stillFree: "You're still on the free version.",
  stillPremium: 'Premium stays active, as last verified on {{date}}.',
  makeRoom: 'Deleting or discarding items makes room.',
} as const;

export const premiumErrors = {
  storeUnreachable: "The store can't be reached. Check your connection and try again.",
  storeUnavailable: "The store isn't available, so Premium can't be bought or restored.",
} as const;
