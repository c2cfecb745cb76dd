import { startCompany } from '#testkit/company.js';

// Run by feedLog.test.js. The log goes to standard output, and the feed's path to standard error.
const company = await startCompany({ logLevel: 'trace' });
const { path } = await company.admin.post('/calendar/feed');
for (const ending of ['', 'x', '/x', '%']) await company.anonymous.send('GET', path + ending);
await company.anonymous.send('POST', path);
await company.close();
console.error(path);
