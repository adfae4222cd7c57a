import '@expo/metro-runtime';
import { Dimensions } from 'react-native';
import { registerApp } from '../src/registerApp';
import { createBrowserServices } from './browser/createBrowserServices';
import './browser/page.css';

const services = createBrowserServices();
// Browser tests use these to simulate a phone's state, such as a full disk or a larger text size.
Object.assign(globalThis, { devServices: services, devDimensions: Dimensions });
registerApp(services);
