import type { Screens } from '../../routes';
import { Imports } from './Imports';
import { NewImport } from './NewImport';

export const importsScreens: Screens = { Imports, NewImport };
