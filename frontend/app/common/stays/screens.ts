import type { Screens } from '../../routes';
import { AssignmentPage } from './AssignmentPage';
import { MarkSold } from './MarkSold';
import { SpacePage } from './SpacePage';

export const staysScreens: Screens = { Space: SpacePage, Assignment: AssignmentPage, MarkSold };
