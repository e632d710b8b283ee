import { ClockNotice } from '@/components/site/ClockNotice';
import { FutureStaysNotice } from '@/components/site/FutureStaysNotice';

/** What needs staff's attention. Each shows only while it does. */
export function StaffNotices() {
  return (
    <>
      <ClockNotice />
      <FutureStaysNotice />
    </>
  );
}
