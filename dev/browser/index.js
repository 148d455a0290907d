import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import { enableDragScrolling } from './dragScrolling.js';
import { PhoneFrame } from './PhoneFrame.js';
import { PreviewApp } from './PreviewApp.js';

const MAX_PHONE_WIDTH = 500;

enableDragScrolling();
registerRootComponent(window.innerWidth > MAX_PHONE_WIDTH ? PhoneFrame : PreviewApp);
