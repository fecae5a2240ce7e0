// `expo` installs polyfills that Hermes lacks, so it is the first import.
import { registerRootComponent } from 'expo';
import { createServices } from '@snipstow/core';
import { createPhoneAdapters } from '@snipstow/native';
import { App } from '@snipstow/screens';
import { createFakeBilling } from './fakeBilling';

const billing = createFakeBilling();
const services = createServices({ ...createPhoneAdapters('debug'), billing });

// A purchase survives a relaunch through the stored entitlement.
if (services.entitlementStore.getState().premium) billing.setMode('premium');

registerRootComponent(() => <App services={services} />);
