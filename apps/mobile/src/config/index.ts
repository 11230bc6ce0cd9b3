import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { string } from 'yup';

const RULE = 'Build the app with VENA_SERVER_URL set to the https:// address of your Vena server';

/** The web build is served by the server that it talks to. Plain HTTP is for development builds. */
export const SERVER_URL: string =
  Platform.OS === 'web'
    ? window.location.origin
    : string()
        .required(RULE)
        .matches(__DEV__ ? /^https?:\/\/./ : /^https:\/\/./, RULE)
        .validateSync(Constants.expoConfig?.extra?.serverUrl)
        .replace(/\/+$/, '');
