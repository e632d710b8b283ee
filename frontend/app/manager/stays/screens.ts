import type { Screens } from '../../routes';
import { Assign } from './Assign';
import { CorrectArrival } from './CorrectArrival';
import { Move } from './Move';
import { Release } from './Release';

export const staysScreens: Screens = { Assign, CorrectArrival, Move, Release };
