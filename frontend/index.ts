import '@/utils/zodSetup';
import { registerRootComponent } from 'expo';
import { keepAppCurrent } from '@/services/appUpdates';
import { Lotkeeper } from './app/Lotkeeper';

registerRootComponent(Lotkeeper);
keepAppCurrent();
