import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readConfig } from './config';
import { parseEnvFile } from './env-file';

test.each([
  ["ADMIN_PASSWORD='Doors2027#tail'", 'Doors2027#tail'],
  ['export ADMIN_PASSWORD = "#Doors #2027" # staff', '#Doors #2027'],
  ['\uFEFFADMIN_PASSWORD=Двери2027\r\n#PORT=1#2\r\n', 'Двери2027'],
  ['ADMIN_PASSWORD=Doors2027 # see ticket#4', 'Doors2027'],
  ['ADMIN_PASSWORD=\n# none yet', ''],
])('%j is read whole', (text, ADMIN_PASSWORD) => {
  expect(parseEnvFile(text)).toEqual({ ADMIN_PASSWORD });
});

test('each value that a # would cut short is named, and not shown', () => {
  const read = () => parseEnvFile('ADMIN_PASSWORD=secret#tail\r\nSMTP_URL=smtps://a:secret#b@mail.test\nDATA_DIR=#1');
  expect(read).toThrow(/^ADMIN_PASSWORD .* quotes.*\nSMTP_URL .*\nDATA_DIR .*$/);
  expect(read).not.toThrow('secret');
});

test.each([
  ['UTF-16', Buffer.from('\uFEFFPORT=8080\r\n', 'utf16le')],
  ['big-endian UTF-16', Buffer.from('PORT=8080\n', 'utf16le').swap16()],
  ['Windows-1251', Buffer.from('ADMIN_PASSWORD=\xC4\xE2\xE5\xF0\xE82027', 'latin1')],
])('a file in %s is refused', (_, bytes) => {
  expect(() => parseEnvFile(bytes.toString())).toThrow('Save it as UTF-8');
});

test('every line of .env.example works once it is uncommented', () => {
  const example = readFileSync(path.join(__dirname, '../../.env.example'), 'utf8');
  const config = readConfig(parseEnvFile(example.replace(/^#(?=[A-Z])/gm, '')));
  expect(Object.keys(config).filter((name) => config[name] === null)).toEqual(['adminPassword']);
});
