const SERVICES = [
  {
    name: 'webRisk',
    label: 'Web Risk',
    hint: 'check http://testsafebrowsing.appspot.com/s/phishing.html for a match',
    needsServer: true,
  },
  { name: 'ai', label: 'AI', hint: 'scores by keywords', needsServer: true },
  { name: 'breach', label: 'Breaches', hint: 'check "password" for a match', needsServer: false },
];

export function printSummary({ appUrl, serverUrl, standIns }) {
  const services = SERVICES.filter(({ needsServer }) => serverUrl || !needsServer);
  const rows = [
    ['Server', serverUrl ?? 'not running (no database)'],
    ...services.map(({ name, label, hint }) => [
      label,
      standIns.includes(name) ? `stand-in (${hint})` : 'real service',
    ]),
    ['Billing', 'stand-in (grant or expire premium in Settings)'],
  ];
  console.log(`\nHookless is running at ${appUrl}\n`);
  for (const [label, description] of rows) console.log(`  ${label.padEnd(10)}${description}`);
  console.log('\nPress Ctrl-C to stop.\n');
}
