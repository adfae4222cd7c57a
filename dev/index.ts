import '@expo/metro-runtime';
import { registerApp } from '../src/registerApp';
import { createBrowserServices } from './browser/createBrowserServices';
import './browser/page.css';

const services = createBrowserServices();
// End-to-end tests replace single services through this, for example to simulate a full disk.
Object.assign(globalThis, { devServices: services });
registerApp(services);
