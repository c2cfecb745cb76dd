import { registerRootComponent } from 'expo';
import './src/libs/sharedScript';
import App from './App';

registerRootComponent(App);
