import type { Screens } from '../../routes';
import { DealerTerms } from './DealerTerms';
import { Invite } from './Invite';
import { Organisation } from './Organisation';
import { User } from './User';
import { Users } from './Users';

export const peopleScreens: Screens = { Users, Invite, User, Organisation, DealerTerms };
