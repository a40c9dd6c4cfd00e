// Checks the bundled airports against a CSV file whose first columns are lat, lon and expected_iata.
// Run it with tsx.
import { readFileSync } from 'node:fs';
import { airportAt } from '@crew-meetup/shared/airports';

const rows = readFileSync(process.argv[2], 'utf8').trim().split(/\r?\n/).slice(1);
const wrong = rows.flatMap((row) => {
  const [lat, lon, expected] = row.split(',');
  const found = airportAt(Number(lat), Number(lon))?.iata ?? '';
  return found === expected ? [] : [`found "${found}" for ${row}`];
});
console.log(
  [...wrong, `${rows.length - wrong.length} of ${rows.length} positions are right`].join('\n'),
);
process.exitCode = rows.length === 0 || wrong.length > 0 ? 1 : 0;
