import { StaffTabs } from '../manager/StaffTabs';
import { AdminDashboard } from './AdminDashboard';

export const AdminTabs = () => <StaffTabs dashboard={AdminDashboard} />;
