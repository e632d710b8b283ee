import '@/utils/zodSetup';
import { registerRootComponent } from 'expo';
import { Lotkeeper } from './app/Lotkeeper';

registerRootComponent(Lotkeeper);
