import { AppRegistry } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import appConfig from '../app.json';
import { App, type AppProps } from './App';

/** The module name that AppDelegate.swift and MainActivity.kt start. */
export const APP_NAME = appConfig.name;

export function registerApp(props: AppProps): void {
  AppRegistry.registerComponent(APP_NAME, () => () => (
    <App initialMetrics={initialWindowMetrics} {...props} />
  ));
}
