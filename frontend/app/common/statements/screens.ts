import type { Screens } from '../../routes';
import { StatementPage } from './StatementPage';
import { Statements } from './Statements';

export const statementsScreens: Screens = { Statements, Statement: StatementPage };
