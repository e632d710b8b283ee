import type { Screens } from '../../routes';
import { Assign } from './Assign';
import { CarDetails } from './CarDetails';
import { CorrectBilled } from './CorrectBilled';
import { CorrectDealer } from './CorrectDealer';
import { CorrectSpace } from './CorrectSpace';
import { CorrectTimes } from './CorrectTimes';
import { Move } from './Move';
import { PutRight } from './PutRight';
import { Release } from './Release';
import { Reopen } from './Reopen';
import { Void } from './Void';

export const staysScreens: Screens = {
  Assign,
  Move,
  Release,
  PutRight,
  CorrectTimes,
  CorrectSpace,
  CorrectDealer,
  CorrectBilled,
  CarDetails,
  Reopen,
  Void,
};
