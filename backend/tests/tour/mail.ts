export const allowed = {
  staff: ['GET /mails', 'GET /mails/health', 'GET /mails/{id}', 'POST /mails/{id}/retry', 'POST /mails/test'],
};

export const rights = {
  mails: ['R', 'R', ''],
  notice_rounds: ['', '', ''],
  notices: ['R', 'R', 'r'],
};

export async function fill({ admin, manager, runJobs }) {
  await admin.patch('/organisation', { timeZone: 'UTC' });
  await runJobs();
  return { ids: { mails: (await manager.post('/mails/test')).id } };
}
