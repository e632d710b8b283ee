import { MailNotice } from '@/components/mail/MailNotice';
import { ClockNotice } from '@/components/site/ClockNotice';
import { FutureStaysNotice } from '@/components/site/FutureStaysNotice';
import { CloseMonthNotice } from '@/components/statements/CloseMonthNotice';

/** What needs staff's attention. Each shows only while it does. */
export function StaffNotices() {
  return (
    <>
      <ClockNotice />
      <FutureStaysNotice />
      <CloseMonthNotice />
      <MailNotice />
    </>
  );
}
