import type { Screens } from '../../routes';
import { CorrectMany } from './CorrectMany';
import { CorrectTerms } from './CorrectTerms';

export const staysScreens: Screens = { CorrectTerms, CorrectMany };
