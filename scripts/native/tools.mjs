import { execFile } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { XMLParser } from 'fast-xml-parser';

export const read = (...path) => readFileSync(join(...path), 'utf8');
export const readJson = (...path) => JSON.parse(read(...path));

export const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

/** Answers what the program printed, and rejects if it fails. */
export const run = async (program, ...args) =>
  (await promisify(execFile)(program, args, { maxBuffer: 2 ** 26 })).stdout;

export const reactNative = (...args) => run(process.execPath, 'node_modules/react-native/cli.js', ...args);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _leaf, attribute) => !attribute,
});

/** Elements come as arrays and attributes as strings. Throws on XML that is not well formed. */
export function readXml(...path) {
  try {
    return parser.parse(read(...path), true);
  } catch (error) {
    throw new Error(`${join(...path)}: ${error.message}`, { cause: error });
  }
}

/** Takes [holds, message] pairs and answers the messages of those that do not hold. */
export const unmet = (...rules) => rules.filter(([holds]) => !holds).map(([, message]) => message);
