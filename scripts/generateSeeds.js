// Copies the server's reference seeds into the app, for a first launch with no network.
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');

const SEED_NAMES = ['emergency_contacts', 'knots', 'species', 'tide_stations'];

mkdirSync('assets/seed', { recursive: true });
for (const name of SEED_NAMES) {
  const records = JSON.parse(readFileSync(`server/tidemark/reference/seed/${name}.json`, 'utf8'));
  const lines = records.map((record) => JSON.stringify(record));
  writeFileSync(`assets/seed/${name}.json`, `[\n${lines.join(',\n')}\n]\n`);
}
