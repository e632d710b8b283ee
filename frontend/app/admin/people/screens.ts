import type { Screens } from '../../routes';
import { Invite } from './Invite';
import { User } from './User';
import { Users } from './Users';

export const peopleScreens: Screens = { Users, Invite, User };
