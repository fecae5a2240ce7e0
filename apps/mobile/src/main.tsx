// `expo` installs polyfills that Hermes lacks, so it is the first import.
import { registerRootComponent } from 'expo';
import { createServices } from '@snipstow/core';
import { createPhoneAdapters } from '@snipstow/native';
import { App } from '@snipstow/screens';
import { version } from '../package.json';

const services = createServices(createPhoneAdapters(version));

registerRootComponent(() => <App services={services} />);
