import '@expo/metro-runtime';
import './browser/preview.css';

import { Platform } from 'react-native';

import { registerApp } from '@/bootstrap/registerApp';

import { createBrowserServices } from './browser/createBrowserServices';
import { createPhoneServices } from './createPhoneServices';

registerApp(Platform.OS === 'web' ? createBrowserServices : createPhoneServices);
